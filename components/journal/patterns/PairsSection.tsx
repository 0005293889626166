import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { applyOpacity } from '@/constants/tokens';
import { countEmotions, type EmotionCount, type Pattern, PATTERNS, sumPatternCounts } from '@leeward/domain';

import { getEmotionLabel } from '../emotionAppearance';

import type { PatternSectionProps } from './types';

const MAX_ROW_COUNT = 6;
const MIN_CELL_OPACITY = 0.08;
// The highest at which the count keeps a contrast of 4.5 on every pattern's colour.
const MAX_CELL_OPACITY = 0.42;

/** The cells move below the label if the two do not fit side by side. */
const GridRow = ({ label, children }: { label?: string; children: ReactNode }) => (
  <View className="flex-row flex-wrap items-center gap-y-1">
    <View className="w-[5.75rem] max-w-full">{label ? <Text variant="smallStrong">{label}</Text> : null}</View>
    <View className="grow basis-[13.5rem] shrink flex-row gap-1">{children}</View>
  </View>
);

/** A heat map of how often each frequent emotion comes with each reaction pattern. */
export const PairsSection = ({ period, onSelect }: PatternSectionProps) => {
  const { t } = useTranslation('journal');
  const rows = countEmotions(period.entries)
    .filter(({ patternCounts }) => sumPatternCounts(patternCounts) > 0)
    .sort((first, second) => sumPatternCounts(second.patternCounts) - sumPatternCounts(first.patternCounts))
    .slice(0, MAX_ROW_COUNT);
  if (rows.length === 0) return null;
  const highestCount = Math.max(...rows.flatMap(({ patternCounts }) => Object.values(patternCounts)));

  const renderCell = ({ name, patternCounts }: EmotionCount, pattern: Pattern) => {
    const count = patternCounts[pattern];
    if (count === 0) return <View key={pattern} className="min-h-touch flex-1 rounded-lg bg-night/40" />;
    const title = t('patterns.pair', {
      emotion: getEmotionLabel(t, name),
      pattern: t(`patterns.${pattern}`, { ns: 'common' })
    });
    const opacity = MIN_CELL_OPACITY + (count / highestCount) * (MAX_CELL_OPACITY - MIN_CELL_OPACITY);
    return (
      <Pressable
        key={pattern}
        role="button"
        aria-label={`${title}, ${t('entryCount', { count })}`}
        onPress={() => onSelect({ title, filter: { emotion: name, pattern } })}
        className="min-h-touch flex-1 items-center justify-center rounded-lg active:opacity-70"
        style={{ backgroundColor: applyOpacity(pattern, opacity) }}
      >
        <Text variant="smallStrong">{count}</Text>
      </Pressable>
    );
  };

  return (
    <Section title={t('patterns.pairs')}>
      <Card className="gap-1">
        <GridRow>
          {PATTERNS.map((pattern) => (
            <Text
              key={pattern}
              variant="caption"
              color={pattern}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="-mx-1 flex-1 text-center"
            >
              {t(`patterns.${pattern}`, { ns: 'common' })}
            </Text>
          ))}
        </GridRow>
        {rows.map((row) => (
          <GridRow key={row.name} label={getEmotionLabel(t, row.name)}>
            {PATTERNS.map((pattern) => renderCell(row, pattern))}
          </GridRow>
        ))}
      </Card>
    </Section>
  );
};
