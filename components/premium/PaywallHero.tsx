import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { NightScene } from '@/components/ui/NightScene';
import { Text } from '@/components/ui/Text';
import bookIcon from '@iconify-icons/mdi/book-open-page-variant-outline';
import headphonesIcon from '@iconify-icons/mdi/headphones';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';

const MOON = { xPercent: 84, yPercent: 28, radius: 16 };

const BENEFITS = [
  { key: 'courses', icon: bookIcon },
  { key: 'exercises', icon: pencilIcon },
  { key: 'library', icon: headphonesIcon }
] as const;

export const PaywallHero = ({ courseTitle }: { courseTitle?: string }) => {
  const { t } = useTranslation('premium');
  return (
    <>
      <Card hasPadding={false}>
        <NightScene sky="deep" moon={MOON} hillsHeightPercent={46} />
        <View className="gap-1 px-4 pb-4 pt-16">
          <Text role="heading" aria-level={2} variant="title">
            {t('headline')}
          </Text>
          <Text variant="small">{courseTitle ? t('unlockCourse', { title: courseTitle }) : t('unlockEverything')}</Text>
        </View>
      </Card>
      <View className="gap-2.5 px-1 py-1">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <Icon icon={icon} color="lamp" size={22} />
            <Text variant="small" className="flex-1">
              {t(`benefits.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
};
