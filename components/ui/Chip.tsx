import { Pressable, View } from 'react-native';
import { applyOpacity, type ColorName, COLORS } from '@/constants/tokens';

import { createCheckableProps } from './createCheckableProps';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';

export type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  selectedColor?: ColorName;
  icon?: IconData;
};

export const Chip = ({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  selectedColor = 'sea',
  icon
}: ChipProps) => {
  const contentColor = isSelected ? 'night' : 'mist';
  const roleProps =
    role === 'button' ? { role, onPress: () => onPress() } : createCheckableProps(role, isSelected, onPress);
  return (
    <Pressable
      {...roleProps}
      aria-label={label}
      className="min-h-touch min-w-touch max-w-full justify-center rounded-full py-1 active:opacity-70"
    >
      <View
        className="flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-2"
        style={{ backgroundColor: isSelected ? COLORS[selectedColor] : applyOpacity('mist', 0.14) }}
      >
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text variant="smallStrong" color={contentColor} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
};
