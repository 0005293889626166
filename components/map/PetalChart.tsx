import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { COLORS } from '@/constants/tokens';
import { type Pattern, PATTERNS, type PatternScores } from '@leeward/domain';

import { CHART_RADIUS } from './petalLayout';
import { Petals } from './Petals';

const RING_FRACTIONS = [1 / 3, 2 / 3, 1];
const EXTENT = CHART_RADIUS + 1;

type Props = { scores: PatternScores };

const Plot = ({ scores }: Props) => (
  <View aria-hidden className="aspect-square w-[46%]">
    <Svg width="100%" height="100%" viewBox={`${-EXTENT} ${-EXTENT} ${EXTENT * 2} ${EXTENT * 2}`}>
      {RING_FRACTIONS.map((fraction) => (
        <Circle key={fraction} r={CHART_RADIUS * fraction} stroke={COLORS.line} fill="none" />
      ))}
      <Petals scores={scores} />
    </Svg>
  </View>
);

export const PetalChart = ({ scores }: Props) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const renderLabel = (pattern: Pattern, className?: string) => (
    <Text
      key={pattern}
      variant="smallStrong"
      color={pattern}
      className={className}
      maxFontSizeMultiplier={isLargeText ? undefined : 1.1}
    >
      {t(`patterns.${pattern}`)} {Math.round(scores[pattern])}
    </Text>
  );

  if (isLargeText) {
    return (
      <View className="items-center">
        <Plot scores={scores} />
        {PATTERNS.map((pattern) => renderLabel(pattern))}
      </View>
    );
  }
  return (
    <View className="gap-1">
      {renderLabel('fight', 'text-center')}
      <View className="-mx-3 flex-row items-center gap-2">
        {renderLabel('fawn', 'flex-1 text-right')}
        <Plot scores={scores} />
        {renderLabel('flight', 'flex-1')}
      </View>
      {renderLabel('freeze', 'text-center')}
    </View>
  );
};
