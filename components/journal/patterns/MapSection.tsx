import { useTranslation } from 'react-i18next';
import { MapPrompt } from '@/components/map/MapPrompt';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { useMaps } from '@/hooks/useMaps';

import { MapComparisonCard } from './MapComparisonCard';
import type { PatternSectionProps } from './types';

export const MapSection = (props: PatternSectionProps) => {
  const { t } = useTranslation('journal');
  const maps = useMaps();
  const latestMap = maps.data?.[0];
  return (
    <Section title={t('patterns.map.title')}>
      {!maps.data && <QueryFallback query={maps} />}
      {maps.data?.length === 0 && <MapPrompt />}
      {latestMap && <MapComparisonCard {...props} scores={latestMap.patternScores} />}
    </Section>
  );
};
