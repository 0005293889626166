import { useTranslation } from 'react-i18next';
import { SubscriptionSection } from '@/components/premium/SubscriptionSection';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useSession';
import { getServices } from '@/services/registry';
import accountIcon from '@iconify-icons/mdi/account-circle-outline';
import informationIcon from '@iconify-icons/mdi/information-outline';
import phoneIcon from '@iconify-icons/mdi/phone-outline';
import shieldIcon from '@iconify-icons/mdi/shield-lock-outline';
import { useNavigation } from '@react-navigation/native';

import { AppLockRow } from './AppLockRow';
import { DataSection } from './DataSection';
import { LanguageRow } from './LanguageRow';
import { ReminderGroup } from './ReminderGroup';
import { SignOutButton } from './SignOutButton';

export const SettingsScreen = () => {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const user = useUser();

  return (
    <Screen title={t('title')}>
      <ListGroup>
        <ListRow
          icon={accountIcon}
          title={t('account.title')}
          subtitle={user?.email}
          onPress={() => navigation.navigate('Account')}
        />
        <LanguageRow />
        {getServices().deviceLock && <AppLockRow />}
      </ListGroup>
      <ReminderGroup />
      <SubscriptionSection />
      <DataSection />
      <Section title={t('sections.about')}>
        <ListGroup>
          <ListRow icon={phoneIcon} title={t('rows.help')} onPress={() => navigation.navigate('Help')} />
          <ListRow icon={shieldIcon} title={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
          <ListRow icon={informationIcon} title={t('about.title')} onPress={() => navigation.navigate('About')} />
        </ListGroup>
      </Section>
      <SignOutButton />
      <Text variant="small" className="text-center">
        {t('common:disclaimer')}
      </Text>
    </Screen>
  );
};
