import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { IconBadge } from '@/components/ui/IconBadge';
import { NightScene } from '@/components/ui/NightScene';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import compassIcon from '@iconify-icons/mdi/compass-rose';
import lighthouseIcon from '@iconify-icons/mdi/lighthouse-on';
import boatIcon from '@iconify-icons/mdi/sail-boat';
import { useNavigation } from '@react-navigation/native';

const PAGES = [
  { key: 'map', sky: 'dusk', icon: compassIcon },
  { key: 'calm', sky: 'sea', icon: lighthouseIcon },
  { key: 'together', sky: 'ember', icon: boatIcon }
] as const;

export const IntroductionScreen = () => {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const [pageIndex, setPageIndex] = useState(0);
  const page = PAGES[pageIndex] ?? PAGES[0];

  const footer =
    pageIndex < PAGES.length - 1 ? (
      <Button label={t('common:actions.next')} onPress={() => setPageIndex(pageIndex + 1)} />
    ) : (
      <Button label={t('signIn.register')} onPress={() => navigation.navigate('Register')} />
    );

  return (
    <Screen
      title={t('welcome.howItWorks')}
      onBack={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
      footer={footer}
    >
      <ProgressBar
        label={t('introduction.progress', { number: pageIndex + 1, total: PAGES.length })}
        progress={(pageIndex + 1) / PAGES.length}
      />
      <View className="my-2 min-h-44 grow items-center justify-center overflow-hidden rounded-card">
        <NightScene sky={page.sky} />
        <IconBadge icon={page.icon} color="moon" size={136} />
      </View>
      <FadeIn key={page.key}>
        <Text role="heading" aria-level={2} variant="title">
          {t(`introduction.${page.key}.title`)}
        </Text>
        <Text color="mist" className="mt-2">
          {t(`introduction.${page.key}.message`)}
        </Text>
      </FadeIn>
    </Screen>
  );
};
