import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { COLORS, SKY_COLORS } from '@/constants/tokens';

// Multiples of two irrational numbers scatter the stars evenly and identically on every render.
const STARS = Array.from({ length: 34 }, (_, index) => ({
  cx: `${(((index + 1) * 0.7549) % 1) * 100}%`,
  cy: `${(((index + 1) ** 2 * 0.5698) % 1) * 58}%`,
  r: 0.6 + (index % 3) * 0.3,
  opacity: 0.25 + (index % 5) * 0.12
}));

const HILLS = [
  { d: 'M0 12C18 0 34 8 52 14S84 20 100 10V100H0Z', opacity: 0.28 },
  { d: 'M0 48C16 50 26 30 46 32S78 54 100 50V100H0Z', opacity: 0.42 },
  { d: 'M0 62C14 54 24 76 44 76S74 58 100 68V100H0Z', opacity: 0.6 }
];
const GROUND_PATH = 'M0 86C16 88 26 100 46 98S74 82 100 88V101H0Z';

type Props = {
  sky?: keyof typeof SKY_COLORS;
  /** Center in percent of the scene, radius in points. Null draws no moon. */
  moon?: { xPercent: number; yPercent: number; radius: number } | null;
  hillsHeightPercent?: number;
  hasStars?: boolean;
  /** Ends the scene in the background color, so that it merges into the screen below. */
  hasGround?: boolean;
};

/** A sky over hills that fills its parent. */
export const NightScene = memo(function NightScene({
  sky = 'sea',
  moon = null,
  hillsHeightPercent = 32,
  hasStars = true,
  hasGround
}: Props) {
  const gradientId = useId();
  const moonCenter = moon && { cx: `${moon.xPercent}%`, cy: `${moon.yPercent}%` };
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${gradientId}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={SKY_COLORS[sky].zenith} />
            <Stop offset="0.75" stopColor={SKY_COLORS[sky].horizon} />
          </LinearGradient>
          <RadialGradient id={`${gradientId}glow`}>
            <Stop offset="0.2" stopColor={COLORS.lamp} stopOpacity={0.45} />
            <Stop offset="1" stopColor={COLORS.lamp} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId}sky)`} />
        {hasStars && STARS.map((star) => <Circle key={star.cx} {...star} fill={COLORS.ink} />)}
        {moon && <Circle {...moonCenter} r={moon.radius * 3.1} fill={`url(#${gradientId}glow)`} />}
        {moon && <Circle {...moonCenter} r={moon.radius} fill={COLORS.moon} />}
      </Svg>
      <View className="absolute inset-x-0 -bottom-px" style={{ height: `${hillsHeightPercent}%` }}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          {HILLS.map((hill) => (
            <Path key={hill.d} {...hill} fill={COLORS.night} />
          ))}
          {hasGround && <Path d={GROUND_PATH} fill={COLORS.night} />}
        </Svg>
      </View>
    </View>
  );
});
