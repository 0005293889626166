import { View } from 'react-native';
import { applyOpacity, type ColorName } from '@/constants/tokens';

import { Text } from './Text';

type Props = { label: string; color?: ColorName; isCompact?: boolean };

/** A read-only pill. `Chip` is the pressable one. */
export const Tag = ({ label, color = 'sea', isCompact }: Props) => (
  <View
    className={isCompact ? 'shrink rounded-full px-2' : 'shrink rounded-full px-3 py-1.5'}
    style={{ backgroundColor: applyOpacity(color, 0.14) }}
  >
    <Text variant="smallStrong" color={color}>
      {label}
    </Text>
  </View>
);
