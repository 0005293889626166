import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MessageCard } from '@/components/ui/MessageCard';
import checkIcon from '@iconify-icons/mdi/check-circle';
import clockIcon from '@iconify-icons/mdi/clock-outline';
import lockIcon from '@iconify-icons/mdi/lock-outline';
import type { LockedProfile } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

export const LockedCompass = ({ me, partner }: { me: LockedProfile; partner: LockedProfile }) => {
  const { t } = useTranslation(['compass', 'home']);
  const navigation = useNavigation();
  const renderStatus = (name: string, hasMap: boolean) =>
    hasMap ? (
      <ListRow icon={checkIcon} color="sea" title={name} subtitle={t('locked.hasMap')} />
    ) : (
      <ListRow icon={clockIcon} title={name} subtitle={t('locked.noMap')} />
    );

  return (
    <>
      <MessageCard
        icon={lockIcon}
        color="lamp"
        title={t('locked.title', { name: partner.displayName })}
        message={t('locked.message')}
      />
      <ListGroup>
        {renderStatus(t('you'), me.hasMap)}
        {renderStatus(partner.displayName, partner.hasMap)}
      </ListGroup>
      {!me.hasMap && <Button label={t('home:techniques.start')} onPress={() => navigation.navigate('Questionnaire')} />}
    </>
  );
};
