import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';

import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3.5 px-4 py-3';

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
  const content = (
    <>
      {icon && !isLargeText && <Icon icon={icon} color={color ?? 'mist'} />}
      <View className="flex-1">
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="mist">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon icon={chevronRightIcon} color="mist" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASSES} active:bg-raised`}>
      {content}
    </Pressable>
  );
};
