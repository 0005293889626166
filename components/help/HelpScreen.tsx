import { useTranslation } from 'react-i18next';
import { LabeledCard } from '@/components/ui/LabeledCard';
import { PageHeading } from '@/components/ui/PageHeading';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsSignedIn } from '@/hooks/useSession';
import planIcon from '@iconify-icons/mdi/lighthouse-on';
import { useNavigation } from '@react-navigation/native';

import { RegionNumbers } from './RegionNumbers';

export const HelpScreen = () => {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen title={t('title')}>
      <PageHeading title={t('heading')} subtitle={t('introduction')} />
      <RegionNumbers />
      {isSignedIn && (
        <RowCard
          icon={planIcon}
          color="ink"
          title={t('plan.title')}
          subtitle={t('plan.subtitle')}
          onPress={() => navigation.navigate('SafetyPlan')}
        />
      )}
      <LabeledCard label={t('opening.title')} labelColor="sea">
        <Text variant="quote">{t('opening.quote')}</Text>
      </LabeledCard>
      <LabeledCard label={t('abuse.title')}>
        <Text>{t('abuse.explanation')}</Text>
        <Text>{t('abuse.advice')}</Text>
      </LabeledCard>
      <Text variant="small" className="px-2 pt-1 text-center">
        {t('limits')}
      </Text>
    </Screen>
  );
};
