import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { countEmotions } from '@leeward/domain';

import { getEmotionColor, getEmotionLabel } from '../emotionAppearance';

import { CountBar } from './CountBar';
import { roundIntensity } from './patternTexts';
import type { PatternSectionProps } from './types';

const COLLAPSED_BAR_COUNT = 5;

export const EmotionsSection = ({ period, onSelect }: PatternSectionProps) => {
  const { t } = useTranslation('journal');
  const [isExpanded, setIsExpanded] = useState(false);
  const emotionCounts = countEmotions(period.entries);
  const previousCounts = period.previousEntries && countEmotions(period.previousEntries);
  const [mostFrequent] = emotionCounts;
  if (!mostFrequent) return null;

  const visibleCounts = isExpanded ? emotionCounts : emotionCounts.slice(0, COLLAPSED_BAR_COUNT);
  const toggleAction = {
    label: t(isExpanded ? 'patterns.showFewer' : 'patterns.showAll'),
    onPress: () => setIsExpanded(!isExpanded)
  };

  return (
    <Section
      title={t('fields.emotions')}
      action={emotionCounts.length > COLLAPSED_BAR_COUNT ? toggleAction : undefined}
    >
      <Card hasPadding={false} className="py-2">
        {visibleCounts.map(({ name, count, meanIntensity }) => (
          <CountBar
            key={name}
            label={getEmotionLabel(t, name)}
            color={getEmotionColor(name)}
            count={count}
            highestCount={mostFrequent.count}
            previousCount={previousCounts && (previousCounts.find((previous) => previous.name === name)?.count ?? 0)}
            detail={t('patterns.meanIntensity', { intensity: roundIntensity(meanIntensity) })}
            onPress={() => onSelect({ title: getEmotionLabel(t, name), filter: { emotion: name } })}
          />
        ))}
      </Card>
    </Section>
  );
};
