import { View } from 'react-native';

import { Text } from './Text';

type Props = { title: string; subtitle?: string };

export const PageHeading = ({ title, subtitle }: Props) => (
  <View className="shrink gap-1">
    <Text role="heading" aria-level={2} variant="title">
      {title}
    </Text>
    {subtitle ? <Text color="mist">{subtitle}</Text> : null}
  </View>
);
