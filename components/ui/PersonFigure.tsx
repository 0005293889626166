import { Circle, G, Path } from 'react-native-svg';
import { type ColorName, COLORS } from '@/constants/tokens';

/** `x` and `y` are the center of the base. `tilt` is in degrees. */
type Props = { x: number; y: number; color: ColorName; tilt?: number };

export const PersonFigure = ({ x, y, color, tilt = 0 }: Props) => (
  <G transform={`translate(${x} ${y}) rotate(${tilt})`} fill={COLORS[color]}>
    <Circle cy={-60} r={12} />
    <Path d="M-21 6V-22A21 21 0 0 1 21-22V6Z" />
  </G>
);
