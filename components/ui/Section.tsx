import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type Props = { title: string; children: ReactNode };

export const Section = ({ title, children }: Props) => (
  <View className="mt-1 gap-2.5">
    <Text role="heading" aria-level={2} variant="overline" color="mist">
      {title}
    </Text>
    {children}
  </View>
);
