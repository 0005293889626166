import { useTranslation } from 'react-i18next';
import { PageHeading } from '@/components/ui/PageHeading';
import { Screen } from '@/components/ui/Screen';
import accountIcon from '@iconify-icons/mdi/account-outline';
import deviceIcon from '@iconify-icons/mdi/cellphone';
import compassIcon from '@iconify-icons/mdi/compass-outline';
import deleteIcon from '@iconify-icons/mdi/delete-outline';
import companyIcon from '@iconify-icons/mdi/domain';
import lifebuoyIcon from '@iconify-icons/mdi/lifebuoy';
import lockIcon from '@iconify-icons/mdi/lock-outline';

import { TopicCard } from './TopicCard';

const TOPICS = [
  { key: 'writing', icon: lockIcon },
  { key: 'account', icon: accountIcon },
  { key: 'device', icon: deviceIcon },
  { key: 'compass', icon: compassIcon },
  { key: 'crisis', icon: lifebuoyIcon },
  { key: 'companies', icon: companyIcon },
  { key: 'deletion', icon: deleteIcon }
] as const;

export const PrivacyScreen = () => {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('privacy.title')}>
      <PageHeading title={t('privacy.heading')} />
      {TOPICS.map(({ key, icon }) => (
        <TopicCard key={key} icon={icon} title={t(`privacy.${key}.title`)} text={t(`privacy.${key}.text`)} />
      ))}
    </Screen>
  );
};
