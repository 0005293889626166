import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

type Props = {
  stops: { offset: number; color: string; opacity?: number }[];
  /** From 0, a vertical gradient, to 1, a diagonal one. */
  slant?: number;
};

/** Fills its parent. It scales a viewBox, because on phones a shape sized in percent keeps its first size. */
export const Gradient = ({ stops, slant = 0 }: Props) => {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={slant} y2={1}>
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};
