import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { MIN_TREND_ENTRY_COUNT } from '@leeward/domain';

import { DifferentlySection } from './DifferentlySection';
import { EmotionsSection } from './EmotionsSection';
import { EntryCountCard } from './EntryCountCard';
import { IntensitySection } from './IntensitySection';
import { MapSection } from './MapSection';
import { PairsSection } from './PairsSection';
import { ReactionsSection } from './ReactionsSection';
import type { PatternSectionProps } from './types';

/** `period` must have at least one entry. */
export const PeriodCharts = memo(function PeriodCharts(props: PatternSectionProps) {
  const { t } = useTranslation('journal');
  const { period } = props;
  const hasReactionPattern = period.entries.some(({ data }) => data.reactionPattern !== null);

  return (
    <>
      <EntryCountCard {...props} />
      <Text variant="small">
        {period.previousEntries
          ? t('patterns.comparedWith', { count: period.lastDay - period.firstDay + 1 })
          : t('patterns.noTrend', { count: MIN_TREND_ENTRY_COUNT })}
      </Text>
      <EmotionsSection {...props} />
      <IntensitySection period={period} />
      {hasReactionPattern ? (
        <>
          <ReactionsSection {...props} />
          <PairsSection {...props} />
          <MapSection {...props} />
        </>
      ) : (
        <Notice message={t('patterns.noReactions')} />
      )}
      <DifferentlySection period={period} />
    </>
  );
});
