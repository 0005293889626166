import { useTranslation } from 'react-i18next';
import Constants from 'expo-constants';
import { Button } from '@/components/ui/Button';
import { SceneBanner } from '@/components/ui/SceneBanner';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import voiceIcon from '@iconify-icons/mdi/account-voice';
import heartIcon from '@iconify-icons/mdi/hand-heart-outline';
import phoneIcon from '@iconify-icons/mdi/phone-outline';
import textIcon from '@iconify-icons/mdi/text-box-outline';
import { useNavigation } from '@react-navigation/native';

import { TopicCard } from './TopicCard';

const TOPICS = [
  { key: 'disclaimer', icon: heartIcon },
  { key: 'texts', icon: textIcon },
  { key: 'voice', icon: voiceIcon }
] as const;

export const AboutScreen = () => {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  return (
    <Screen title={t('about.title')}>
      <SceneBanner sky="deep" title={t('common:appName')} message={t('about.meaning')} />
      {TOPICS.map(({ key, icon }) => (
        <TopicCard key={key} icon={icon} title={t(`about.${key}.title`)} text={t(`about.${key}.text`)} />
      ))}
      <Button variant="lamp" icon={phoneIcon} label={t('rows.help')} onPress={() => navigation.navigate('Help')} />
      <Text variant="small" className="text-center">
        {t('about.credits', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
};
