import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { type ColorName, COLORS, FONTS } from '@/constants/tokens';
import {
  EMOTION_VALENCES,
  type EmotionValence,
  getMeanIntensity,
  type JournalPeriod,
  MIN_TREND_ENTRY_COUNT,
  splitPeriod
} from '@leeward/domain';

import { AXIS_WIDTH, CHART_HEIGHT, computeIntensityPoints, createCurvePath, getIntensityY } from './intensityLayout';
import { formatDay, formatDayRange } from './patternTexts';

const POINT_COUNT = 15;
const GRID_INTENSITIES = [0, 5, 10];

export const VALENCE_COLORS: Record<EmotionValence, ColorName> = { difficult: 'lamp', pleasant: 'sea' };

export const IntensityChart = ({ period }: { period: JournalPeriod }) => {
  const { t } = useTranslation('journal');
  const [width, setWidth] = useState(0);
  const buckets = splitPeriod(period, POINT_COUNT);

  const renderSeries = (valence: EmotionValence) => {
    const color = COLORS[VALENCE_COLORS[valence]];
    const intensities = buckets.map(({ entries }) => getMeanIntensity(entries, valence));
    const points = computeIntensityPoints(intensities, width);
    // Hollow points tell the two series apart without colour.
    const pointFill = valence === 'pleasant' ? COLORS.surface : color;
    return (
      <Fragment key={valence}>
        {/* A line through a few points would suggest a trend. */}
        {points.length >= MIN_TREND_ENTRY_COUNT && (
          <Path d={createCurvePath(points)} stroke={color} strokeWidth={2} fill="none" />
        )}
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={pointFill} stroke={color} strokeWidth={2} />
        ))}
      </Fragment>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('patterns.intensityChart', { range: formatDayRange(period) })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {GRID_INTENSITIES.map((intensity) => {
          const y = getIntensityY(intensity);
          return (
            <Fragment key={intensity}>
              <Line x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={COLORS.line} />
              <SvgText x={0} y={y + 4} fill={COLORS.mist} fontFamily={FONTS.regular} fontSize={12}>
                {intensity}
              </SvgText>
            </Fragment>
          );
        })}
        {width > 0 && EMOTION_VALENCES.map(renderSeries)}
      </Svg>
      <View className="flex-row justify-between" style={{ paddingLeft: AXIS_WIDTH }}>
        <Text variant="caption">{formatDay(period.firstDay)}</Text>
        <Text variant="caption">{t('today')}</Text>
      </View>
    </View>
  );
};
