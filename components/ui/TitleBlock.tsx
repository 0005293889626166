import { View } from 'react-native';
import type { ColorName } from '@/constants/tokens';

import { Text } from './Text';

type Props = { title: string; subtitle?: string; color?: ColorName; className?: string };

/** The title and subtitle of a row, a tile or a card. */
export const TitleBlock = ({ title, subtitle, color, className }: Props) => (
  <View className={className}>
    <Text variant="strong" color={color}>
      {title}
    </Text>
    {subtitle ? <Text variant="small">{subtitle}</Text> : null}
  </View>
);
