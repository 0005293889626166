import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

type Props<Value> = {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
};

export const ChoiceChips = <Value extends string | null>({
  label,
  options,
  value,
  getOptionLabel,
  onChange
}: Props<Value>) => (
  <View role="radiogroup" aria-label={label} className="gap-0.5">
    <Text variant="strong">{label}</Text>
    <View className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  </View>
);
