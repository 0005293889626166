import { ActivityIndicator, Pressable } from 'react-native';
import { clsx } from 'clsx';
import { type ColorName, COLORS } from '@/constants/tokens';

import { Icon, type IconData } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { classes: 'bg-sea', color: 'night' },
  secondary: { classes: 'bg-raised', color: 'ink' },
  light: { classes: 'bg-white', color: 'black' },
  lamp: { classes: 'border border-lamp/60', color: 'lamp' },
  danger: { classes: 'bg-danger', color: 'night' },
  text: { classes: '', color: 'sea' },
  dangerText: { classes: '', color: 'danger' }
} satisfies Record<string, { classes: string; color: ColorName }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconData;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  className
}: Props) => {
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70',
        isCompact ? 'min-h-touch' : 'min-h-[52px]',
        isDisabled && 'opacity-40',
        classes,
        className
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={20} color={color} />}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
};
