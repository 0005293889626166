import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueBar } from '@/components/writing/ValueBar';
import {
  countPatterns,
  findLeadingPattern,
  getTopPatterns,
  PATTERNS,
  type PatternScores,
  sumPatternCounts
} from '@leeward/domain';

import type { PatternSectionProps } from './types';

export const MapComparisonCard = ({ period, onSelect, scores }: PatternSectionProps & { scores: PatternScores }) => {
  const { t } = useTranslation(['journal', 'common']);
  const patternCounts = countPatterns(period.entries);

  const describeComparison = () => {
    const leadingPattern = findLeadingPattern(patternCounts);
    if (!leadingPattern) return t('patterns.map.unclear');
    const isTopOfMap = getTopPatterns(scores).includes(leadingPattern);
    return t(isTopOfMap ? 'patterns.map.same' : 'patterns.map.different', {
      pattern: t(`common:patterns.${leadingPattern}`)
    });
  };

  return (
    <Card>
      <View className="flex-row justify-between gap-3">
        <Text variant="strong" className="shrink">
          {t('patterns.map.mapColumn')}
        </Text>
        <Text variant="strong" className="shrink text-right">
          {t('patterns.map.journalColumn')}
        </Text>
      </View>
      {PATTERNS.map((pattern) => {
        const label = t(`common:patterns.${pattern}`);
        const score = Math.round(scores[pattern]);
        const share = Math.round((100 * patternCounts[pattern]) / sumPatternCounts(patternCounts));
        return (
          <Pressable
            key={pattern}
            role="button"
            aria-label={t('patterns.map.row', { pattern: label, score, share })}
            disabled={patternCounts[pattern] === 0}
            onPress={() => onSelect({ title: label, filter: { pattern } })}
            className="min-h-touch justify-center gap-0.5 active:opacity-70"
          >
            <View className="flex-row flex-wrap justify-between">
              <Text variant="small" color="ink" className="min-w-[20%]">
                {score}
              </Text>
              <Text variant="smallStrong" color={pattern}>
                {label}
              </Text>
              <Text variant="small" color="ink" className="min-w-[20%] text-right">
                {t('patterns.map.share', { share })}
              </Text>
            </View>
            <View className="flex-row gap-1">
              <View className="flex-1">
                <ValueBar isRightAligned fraction={score / 100} color={pattern} />
              </View>
              <View className="flex-1">
                <ValueBar fraction={share / 100} color={pattern} />
              </View>
            </View>
          </Pressable>
        );
      })}
      <Text variant="small" className="mt-2">
        {describeComparison()}
      </Text>
    </Card>
  );
};
