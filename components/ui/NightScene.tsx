import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { COLORS, SKY_COLORS } from '@/constants/tokens';

import { Gradient } from './Gradient';

const STAR_FIELD_SIZE = 400;

// Multiples of two irrational numbers scatter the stars evenly and identically on every render.
const STARS = Array.from({ length: 44 }, (_, index) => ({
  cx: (((index + 1) * 0.7549) % 1) * STAR_FIELD_SIZE,
  cy: (((index + 1) ** 2 * 0.5698) % 1) * STAR_FIELD_SIZE,
  r: 0.6 + (index % 3) * 0.3,
  opacity: 0.25 + (index % 5) * 0.12
}));

const HILLS = [
  { d: 'M0 12C18 0 34 8 52 14S84 20 100 10V100H0Z', opacity: 0.28 },
  { d: 'M0 48C16 50 26 30 46 32S78 54 100 50V100H0Z', opacity: 0.42 },
  { d: 'M0 62C14 54 24 76 44 76S74 58 100 68V100H0Z', opacity: 0.6 }
];
const GROUND_PATH = 'M0 86C16 88 26 100 46 98S74 82 100 88V101H0Z';

const GLOW_RADIUS_RATIO = 3.1;

/** The center is in percent of the scene, and `radius` in points. */
type MoonProps = { xPercent: number; yPercent: number; radius: number };

const Moon = ({ xPercent, yPercent, radius }: MoonProps) => {
  const gradientId = useId();
  const glowRadius = radius * GLOW_RADIUS_RATIO;
  return (
    <View className="absolute" style={{ left: `${xPercent}%`, top: `${yPercent}%`, margin: -glowRadius }}>
      <Svg width={glowRadius * 2} height={glowRadius * 2}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0.2" stopColor={COLORS.lamp} stopOpacity={0.45} />
            <Stop offset="1" stopColor={COLORS.lamp} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={glowRadius} cy={glowRadius} r={glowRadius} fill={`url(#${gradientId})`} />
        <Circle cx={glowRadius} cy={glowRadius} r={radius} fill={COLORS.moon} />
      </Svg>
    </View>
  );
};

type Props = {
  sky?: keyof typeof SKY_COLORS;
  moon?: MoonProps;
  hillsHeightPercent?: number;
  hasStars?: boolean;
  /** Ends the scene in the background color, so that it merges into the screen below. */
  hasGround?: boolean;
};

/** A sky over hills that fills its parent. */
export const NightScene = memo(function NightScene({
  sky = 'sea',
  moon,
  hillsHeightPercent = 32,
  hasStars = true,
  hasGround
}: Props) {
  const skyStops = [
    { offset: 0, color: SKY_COLORS[sky].zenith },
    { offset: 0.75, color: SKY_COLORS[sky].horizon }
  ];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Gradient stops={skyStops} />
      {hasStars && (
        <View className="h-[58%]">
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${STAR_FIELD_SIZE} ${STAR_FIELD_SIZE}`}
            preserveAspectRatio="xMidYMin slice"
          >
            {STARS.map((star) => (
              <Circle key={star.cx} {...star} fill={COLORS.ink} />
            ))}
          </Svg>
        </View>
      )}
      {moon && <Moon {...moon} />}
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
