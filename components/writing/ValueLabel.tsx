import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/tokens';

type Props = { label: string; valueText: string; color?: ColorName };

/** The line above a bar or a slider. */
export const ValueLabel = ({ label, valueText, color }: Props) => (
  <View className="flex-row flex-wrap items-center justify-between gap-x-3">
    <Text variant="strong">{label}</Text>
    <Text variant="smallStrong" color={color}>
      {valueText}
    </Text>
  </View>
);
