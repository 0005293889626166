import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import { applyOpacity, type ColorName } from '@/constants/tokens';

type Props = {
  children: ReactNode;
  tint?: ColorName;
  onPress?: () => void;
  /** Accessible name of a pressable card. Defaults to its text. */
  label?: string;
  hasPadding?: boolean;
  className?: string;
};

export const Card = ({ children, tint, onPress, label, hasPadding = true, className }: Props) => {
  const classes = clsx('overflow-hidden rounded-card border border-line bg-surface', hasPadding && 'p-4', className);
  const style = tint && { backgroundColor: applyOpacity(tint, 0.11), borderColor: applyOpacity(tint, 0.5) };

  if (!onPress) {
    return (
      <View className={classes} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(classes, 'active:opacity-70')}
      style={style}
    >
      {children}
    </Pressable>
  );
};
