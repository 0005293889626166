import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsSignedIn } from '@/hooks/useSession';
import planIcon from '@iconify-icons/mdi/lighthouse-on';
import { useNavigation } from '@react-navigation/native';

import { AdviceCard } from './AdviceCard';
import { RegionNumbers } from './RegionNumbers';

export const HelpScreen = () => {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen title={t('title')}>
      <View className="gap-1.5 pb-1">
        <Text role="heading" aria-level={2} variant="title">
          {t('heading')}
        </Text>
        <Text color="mist">{t('introduction')}</Text>
      </View>
      <RegionNumbers />
      {isSignedIn && (
        <Card hasPadding={false}>
          <ListRow
            icon={planIcon}
            color="ink"
            title={t('plan.title')}
            subtitle={t('plan.subtitle')}
            onPress={() => navigation.navigate('SafetyPlan')}
          />
        </Card>
      )}
      <AdviceCard title={t('opening.title')}>
        <Text variant="quote">{t('opening.quote')}</Text>
      </AdviceCard>
      <AdviceCard title={t('abuse.title')}>
        <Text>{t('abuse.explanation')}</Text>
        <Text>{t('abuse.advice')}</Text>
      </AdviceCard>
      <Text variant="small" color="mist" className="px-2 pt-1 text-center">
        {t('limits')}
      </Text>
    </Screen>
  );
};
