import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Constants from 'expo-constants';
import { Button } from '@/components/ui/Button';
import { NightScene } from '@/components/ui/NightScene';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import voiceIcon from '@iconify-icons/mdi/account-voice';
import heartIcon from '@iconify-icons/mdi/hand-heart-outline';
import phoneIcon from '@iconify-icons/mdi/phone-outline';
import textIcon from '@iconify-icons/mdi/text-box-outline';
import { useNavigation } from '@react-navigation/native';

import { TopicCard } from './TopicCard';

const MOON = { xPercent: 82, yPercent: 30, radius: 14 };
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
      <View className="min-h-40 justify-end overflow-hidden rounded-card p-4">
        <NightScene sky="deep" moon={MOON} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text variant="quote">{t('about.meaning')}</Text>
      </View>
      {TOPICS.map(({ key, icon }) => (
        <TopicCard key={key} icon={icon} title={t(`about.${key}.title`)} text={t(`about.${key}.text`)} />
      ))}
      <Button variant="lamp" icon={phoneIcon} label={t('rows.help')} onPress={() => navigation.navigate('Help')} />
      <Text variant="small" color="mist" className="text-center">
        {t('about.credits', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
};
