import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useUser } from '@/hooks/useSession';
import accountIcon from '@iconify-icons/mdi/account-outline';
import deleteIcon from '@iconify-icons/mdi/delete-outline';
import devicesIcon from '@iconify-icons/mdi/devices';
import emailIcon from '@iconify-icons/mdi/email-outline';
import keyIcon from '@iconify-icons/mdi/key-outline';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { NameForm } from './NameForm';
import { OtherDevicesDialog } from './OtherDevicesDialog';
import { PasswordForm } from './PasswordForm';

export const AccountScreen = () => {
  const { t } = useTranslation(['settings', 'auth']);
  const user = useUser();
  const [openOverlay, setOpenOverlay] = useState<'name' | 'password' | 'devices' | 'deletion' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);
  if (!user) return null;

  return (
    <Screen title={t('account.title')}>
      <ListGroup>
        <ListRow icon={emailIcon} title={t('auth:fields.email')} subtitle={user.email} />
        <ListRow
          icon={accountIcon}
          title={t('account.changeName')}
          subtitle={user.displayName}
          onPress={() => setOpenOverlay('name')}
        />
        {user.hasPassword ? (
          <ListRow icon={keyIcon} title={t('account.changePassword')} onPress={() => setOpenOverlay('password')} />
        ) : (
          <ListRow icon={keyIcon} title={t('auth:fields.password')} subtitle={t('account.noPassword')} />
        )}
        <ListRow icon={devicesIcon} title={t('otherDevices.action')} onPress={() => setOpenOverlay('devices')} />
      </ListGroup>
      <RowCard
        icon={deleteIcon}
        color="danger"
        title={t('deletion.action')}
        onPress={() => setOpenOverlay('deletion')}
      />

      <Sheet isOpen={openOverlay === 'name'} title={t('account.changeName')} onClose={closeOverlay}>
        <NameForm displayName={user.displayName} onSaved={closeOverlay} />
      </Sheet>
      <Sheet isOpen={openOverlay === 'password'} title={t('account.changePassword')} onClose={closeOverlay}>
        <PasswordForm onSaved={closeOverlay} />
      </Sheet>
      {openOverlay === 'devices' && <OtherDevicesDialog onClose={closeOverlay} />}
      {openOverlay === 'deletion' && <DeleteAccountDialog onClose={closeOverlay} />}
    </Screen>
  );
};
