import { Pressable } from 'react-native';
import { clsx } from 'clsx';
import type { ColorName } from '@/constants/tokens';

import { Icon, type IconData } from './Icon';

type Props = {
  icon: IconData;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  className?: string;
};

export const IconButton = ({ icon, label, onPress, color, size, isDisabled, className }: Props) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={clsx(
      'min-h-touch min-w-touch items-center justify-center rounded-full active:opacity-60',
      isDisabled && 'opacity-40',
      className
    )}
  >
    <Icon icon={icon} color={color} size={size} />
  </Pressable>
);
