import { View } from 'react-native';
import type { SKY_COLORS } from '@/constants/tokens';

import { Card } from './Card';
import { NightScene } from './NightScene';
import { Text } from './Text';

const MOON = { xPercent: 80, yPercent: 42, radius: 12 };

type Props = { sky: keyof typeof SKY_COLORS; title: string; message: string };

export const SceneBanner = ({ sky, title, message }: Props) => (
  <Card hasPadding={false}>
    <View className="h-[72px]">
      <NightScene sky={sky} moon={MOON} hillsHeightPercent={42} />
    </View>
    <View className="gap-1 px-4 pb-4 pt-3">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      <Text color="mist">{message}</Text>
    </View>
  </Card>
);
