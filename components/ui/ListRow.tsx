import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import type { ColorName } from '@/constants/tokens';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';

import { Icon, type IconData } from './Icon';
import { TitleBlock } from './TitleBlock';
import { useIsLargeText } from './useIsLargeText';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconData;
  color?: ColorName;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
};

export const ListRow = ({ title, subtitle, icon, color, onPress, trailing }: Props) => {
  const isLargeText = useIsLargeText();
  const rowClasses = clsx('min-h-14 flex-row items-center py-3', isLargeText ? 'gap-1 pl-4 pr-2' : 'gap-3.5 px-4');
  const content = (
    <>
      {icon && !isLargeText && <Icon icon={icon} color={color ?? 'mist'} />}
      <TitleBlock title={title} subtitle={subtitle} color={color} className="flex-1" />
      {trailing ?? (onPress && <Icon icon={chevronRightIcon} color="mist" />)}
    </>
  );

  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={clsx(rowClasses, 'active:bg-raised')}>
      {content}
    </Pressable>
  );
};
