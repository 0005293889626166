import { View } from 'react-native';
import { RadioChips, type RadioGroupProps } from '@/components/ui/RadioGroup';
import { Text } from '@/components/ui/Text';

export const ChoiceChips = <Value,>(props: RadioGroupProps<Value>) => (
  <View className="gap-0.5">
    <Text variant="strong">{props.label}</Text>
    <RadioChips {...props} />
  </View>
);
