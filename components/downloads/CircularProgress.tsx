import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { applyOpacity, COLORS } from '@/constants/tokens';

const RING = { cx: 15, cy: 15, r: 13, strokeWidth: 2.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Drawn centered over its parent. `progress` is from 0 to 1. */
export const CircularProgress = ({ progress }: { progress: number }) => (
  <View aria-hidden className="pointer-events-none absolute inset-0 -rotate-90 items-center justify-center">
    <Svg width={30} height={30}>
      <Circle {...RING} stroke={applyOpacity('ink', 0.25)} />
      <Circle {...RING} stroke={COLORS.sea} strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]} />
    </Svg>
  </View>
);
