import { View } from 'react-native';
import { clsx } from 'clsx';
import { type ColorName, COLORS } from '@/constants/tokens';

import { ValueLabel } from './ValueLabel';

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

type LabeledProps = { label: string; value: number; valueText?: string; maximumValue: number; color: ColorName };

export const LabeledValueBar = ({ label, value, valueText = String(value), maximumValue, color }: LabeledProps) => (
  <View className="gap-1">
    <ValueLabel label={label} valueText={valueText} color={color} />
    <ValueBar fraction={value / maximumValue} color={color} />
  </View>
);
