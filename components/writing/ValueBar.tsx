import { View } from 'react-native';
import { clsx } from 'clsx';
import { Text } from '@/components/ui/Text';
import { type ColorName, COLORS } from '@/constants/tokens';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  isRightAligned?: boolean;
};

/** Draws a value that the text beside it states, so screen readers skip it. */
export const ValueBar = ({ fraction, color, isRightAligned }: Props) => (
  <View aria-hidden className={clsx('h-2.5 rounded-full bg-mist/10', isRightAligned && 'items-end')}>
    <View className="h-full rounded-full" style={{ width: `${fraction * 100}%`, backgroundColor: COLORS[color] }} />
  </View>
);

type LabeledProps = { label: string; value: number; maximumValue: number; color: ColorName };

export const LabeledValueBar = ({ label, value, maximumValue, color }: LabeledProps) => (
  <View className="gap-1">
    <View className="flex-row justify-between gap-3">
      <Text variant="strong" className="shrink">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </View>
    <ValueBar fraction={value / maximumValue} color={color} />
  </View>
);
