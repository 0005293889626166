import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { applyOpacity } from '@/constants/tokens';
import { countEmotions, type EmotionCount, type Pattern, PATTERNS, sumPatternCounts } from '@leeward/domain';

import { getEmotionLabel } from '../emotionAppearance';

import type { PatternSectionProps } from './types';

const MAX_ROW_COUNT = 6;
const MIN_CELL_OPACITY = 0.08;
// The highest at which the count keeps a contrast of 4.5 on every pattern's colour.
const MAX_CELL_OPACITY = 0.42;

const GridRow = ({ label, children }: { label?: string; children: ReactNode }) => {
  const isLargeText = useIsLargeText();
  return (
    // The cells move below the label if the two do not fit side by side.
    <View className="flex-row flex-wrap items-center gap-y-1">
      <View className={isLargeText ? 'w-full' : 'w-[5.75rem]'}>
        {label ? <Text variant="smallStrong">{label}</Text> : null}
      </View>
      <View className="shrink grow basis-[13.5rem] flex-row flex-wrap gap-1">{children}</View>
    </View>
  );
};

/** A heat map of how often each frequent emotion comes with each reaction pattern. */
export const PairsSection = ({ period, onSelect }: PatternSectionProps) => {
  const { t } = useTranslation('journal');
  // Four column headings do not fit in large text, so each cell then names its pattern.
  const isLargeText = useIsLargeText();
  const rows = countEmotions(period.entries)
    .filter(({ patternCounts }) => sumPatternCounts(patternCounts) > 0)
    .sort((first, second) => sumPatternCounts(second.patternCounts) - sumPatternCounts(first.patternCounts))
    .slice(0, MAX_ROW_COUNT);
  if (rows.length === 0) return null;
  const highestCount = Math.max(...rows.flatMap(({ patternCounts }) => Object.values(patternCounts)));

  const renderCell = ({ name, patternCounts }: EmotionCount, pattern: Pattern) => {
    const count = patternCounts[pattern];
    if (count === 0) {
      return !isLargeText && <View key={pattern} className="min-h-touch flex-1 rounded-lg bg-night/40" />;
    }
    const patternName = t(`patterns.${pattern}`, { ns: 'common' });
    const title = t('patterns.pair', { emotion: getEmotionLabel(t, name), pattern: patternName });
    const opacity = MIN_CELL_OPACITY + (count / highestCount) * (MAX_CELL_OPACITY - MIN_CELL_OPACITY);
    return (
      <Pressable
        key={pattern}
        role="button"
        aria-label={`${title}, ${t('entryCount', { count })}`}
        onPress={() => onSelect({ title, filter: { emotion: name, pattern } })}
        className={clsx(
          'min-h-touch items-center justify-center rounded-lg active:opacity-70',
          isLargeText ? 'w-full' : 'flex-1'
        )}
        style={{ backgroundColor: applyOpacity(pattern, opacity) }}
      >
        <Text variant="smallStrong">{isLargeText ? `${patternName} · ${count}` : count}</Text>
      </Pressable>
    );
  };

  return (
    <Section title={t('patterns.pairs')}>
      <Card className="gap-1">
        {!isLargeText && (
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
        )}
        {rows.map((row) => (
          <GridRow key={row.name} label={getEmotionLabel(t, row.name)}>
            {PATTERNS.map((pattern) => renderCell(row, pattern))}
          </GridRow>
        ))}
      </Card>
    </Section>
  );
};
