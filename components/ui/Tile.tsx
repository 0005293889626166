import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { type ColorName, COLORS } from '@/constants/tokens';

import { Card } from './Card';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';

type Props = { icon: IconData; color: ColorName; title: string; subtitle?: string; onPress: () => void };

/** One cell of a `flex-row flex-wrap gap-3` grid: two a row, or one when the text is large. */
export const Tile = ({ icon, color, title, subtitle, onPress }: Props) => {
  const gradientId = useId();
  return (
    <Card onPress={onPress} className="min-h-[122px] min-w-[8rem] grow basis-[40%] justify-between gap-3">
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={COLORS[color]} stopOpacity={0.16} />
              <Stop offset="0.8" stopColor={COLORS[color]} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Icon icon={icon} color={color} size={32} />
      <View>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="mist">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Card>
  );
};
