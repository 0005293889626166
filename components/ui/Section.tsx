import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

type Props = { title: string; action?: { label: string; onPress: () => void }; children: ReactNode };

export const Section = ({ title, action, children }: Props) => (
  <View className="mt-1 gap-2.5">
    <View className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text role="heading" aria-level={2} variant="overline" className="shrink">
        {title}
      </Text>
      {action && <Button {...action} variant="text" isCompact className="-my-2.5 -mx-4 shrink" />}
    </View>
    {children}
  </View>
);
