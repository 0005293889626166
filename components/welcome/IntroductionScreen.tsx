import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { NightScene } from '@/components/ui/NightScene';
import { PageHeading } from '@/components/ui/PageHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useNavigation } from '@react-navigation/native';

import { CalmIllustration, MapIllustration, TogetherIllustration } from './illustrations';

const PAGES = [
  { key: 'map', sky: 'dusk', Illustration: MapIllustration },
  { key: 'calm', sky: 'sea', Illustration: CalmIllustration },
  { key: 'together', sky: 'ember', Illustration: TogetherIllustration }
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
      <View aria-hidden className="my-2 min-h-44 grow overflow-hidden rounded-card">
        <NightScene sky={page.sky} />
        <View className="absolute inset-0">
          <page.Illustration />
        </View>
      </View>
      <FadeIn key={page.key}>
        <PageHeading title={t(`introduction.${page.key}.title`)} subtitle={t(`introduction.${page.key}.message`)} />
      </FadeIn>
    </Screen>
  );
};
