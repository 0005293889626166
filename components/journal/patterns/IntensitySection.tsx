import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import filledPointIcon from '@iconify-icons/mdi/circle';
import hollowPointIcon from '@iconify-icons/mdi/circle-outline';
import {
  EMOTION_VALENCES,
  type EmotionValence,
  getIntensityChange,
  getMeanIntensity,
  type JournalPeriod
} from '@leeward/domain';

import { IntensityChart, VALENCE_COLORS } from './IntensityChart';
import { describeIntensityChange, roundIntensity } from './patternTexts';

type Props = { period: JournalPeriod };

const MeanIntensity = ({ period, valence }: Props & { valence: EmotionValence }) => {
  const { t } = useTranslation('journal');
  const meanIntensity = getMeanIntensity(period.entries, valence);
  const change = getIntensityChange(period, valence);
  if (meanIntensity === null) return null;

  return (
    <View accessible className="min-w-[40%] max-w-full grow">
      <View className="flex-row items-center gap-1.5">
        <Icon
          icon={valence === 'pleasant' ? hollowPointIcon : filledPointIcon}
          color={VALENCE_COLORS[valence]}
          size={12}
        />
        <Text variant="small" className="shrink">
          {t(`patterns.valences.${valence}`)}
        </Text>
      </View>
      <Text variant="heading">{t('intensityValue', { intensity: roundIntensity(meanIntensity) })}</Text>
      {change !== null && <Text variant="caption">{describeIntensityChange(t, change)}</Text>}
    </View>
  );
};

export const IntensitySection = ({ period }: Props) => {
  const { t } = useTranslation('journal');
  if (!period.entries.some(({ data }) => data.emotions.length > 0)) return null;
  return (
    <Section title={t('patterns.intensity')}>
      <Card className="gap-3">
        <View className="flex-row flex-wrap gap-3">
          {EMOTION_VALENCES.map((valence) => (
            <MeanIntensity key={valence} period={period} valence={valence} />
          ))}
        </View>
        <IntensityChart period={period} />
      </Card>
    </Section>
  );
};
