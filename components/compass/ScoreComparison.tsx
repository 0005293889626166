import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clsx } from 'clsx';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { COLORS } from '@/constants/tokens';
import { type Pattern, PATTERNS, type SharedProfile } from '@leeward/domain';

// Leaves room for the number beside a full bar.
const MAX_BAR_WIDTH_PERCENT = 72;

const ScoreBar = ({ pattern, score, isMirrored }: { pattern: Pattern; score: number; isMirrored?: boolean }) => (
  <View className={clsx('flex-1 items-center gap-1.5', isMirrored ? 'flex-row-reverse' : 'flex-row')}>
    <View
      className="h-3.5 min-w-1 shrink rounded-full"
      style={{ width: `${(score / 100) * MAX_BAR_WIDTH_PERCENT}%`, backgroundColor: COLORS[pattern] }}
    />
    <Text variant="small" color="ink">
      {score}
    </Text>
  </View>
);

export const ScoreComparison = ({ me, partner }: { me: SharedProfile; partner: SharedProfile }) => {
  const { t } = useTranslation(['compass', 'common']);
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-3">
      <View className="flex-row justify-between gap-4">
        <Text variant="strong">{t('you')}</Text>
        <Text variant="strong" numberOfLines={1} className="shrink">
          {partner.displayName}
        </Text>
      </View>
      {PATTERNS.map((pattern) => {
        const patternName = t(`common:patterns.${pattern}`);
        const ownScore = Math.round(me.patternScores[pattern]);
        const partnerScore = Math.round(partner.patternScores[pattern]);
        return (
          <View
            key={pattern}
            accessible
            role="img"
            aria-label={t('ready.scores', { patternName, ownScore, partnerScore, name: partner.displayName })}
          >
            {isLargeText && (
              <Text variant="smallStrong" color={pattern} className="text-center">
                {patternName}
              </Text>
            )}
            <View className="flex-row items-center gap-1">
              <ScoreBar pattern={pattern} score={ownScore} isMirrored />
              {!isLargeText && (
                <Text
                  variant="smallStrong"
                  color={pattern}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  className="w-[4.75rem] text-center"
                >
                  {patternName}
                </Text>
              )}
              <ScoreBar pattern={pattern} score={partnerScore} />
            </View>
          </View>
        );
      })}
    </Card>
  );
};
