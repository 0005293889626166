import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from './BackButton';
import { Text } from './Text';

export type ScreenHeaderProps = {
  title: string;
  /** A tab has a large title and no Back button. */
  isTab?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
};

export const ScreenHeader = ({ title, isTab, onBack, actions }: ScreenHeaderProps) => (
  <View className={isTab ? 'flex-row items-center pb-2 pl-5 pr-3 pt-5' : 'flex-row items-center gap-1 px-2 py-2'}>
    {!isTab && <BackButton onPress={onBack} />}
    <Text role="heading" variant={isTab ? 'title' : 'header'} numberOfLines={2} className="flex-1">
      {title}
    </Text>
    <View className="flex-row items-center">{actions}</View>
  </View>
);
