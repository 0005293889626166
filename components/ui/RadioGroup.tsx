import { View } from 'react-native';
import { clsx } from 'clsx';
import type { ColorName } from '@/constants/tokens';

import { Chip } from './Chip';
import { RadioOption } from './RadioOption';

export type RadioGroupProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value | null | undefined;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
};

type RowsProps<Value> = RadioGroupProps<Value> & { getOptionDescription?: (option: Value) => string };

export const RadioRows = <Value,>({
  label,
  options,
  value,
  getOptionLabel,
  getOptionDescription,
  onChange
}: RowsProps<Value>) => (
  <View role="radiogroup" aria-label={label} className="gap-2">
    {options.map((option, index) => (
      <RadioOption
        key={index}
        label={getOptionLabel(option)}
        description={getOptionDescription?.(option)}
        isSelected={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </View>
);

type ChipsProps<Value> = RadioGroupProps<Value> & { getOptionColor?: (option: Value) => ColorName; className?: string };

export const RadioChips = <Value,>({
  label,
  options,
  value,
  getOptionLabel,
  getOptionColor,
  onChange,
  className
}: ChipsProps<Value>) => (
  <View role="radiogroup" aria-label={label} className={clsx('flex-row flex-wrap gap-x-2', className)}>
    {options.map((option, index) => (
      <Chip
        key={index}
        role="radio"
        label={getOptionLabel(option)}
        selectedColor={getOptionColor?.(option)}
        isSelected={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </View>
);
