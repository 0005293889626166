import { View } from 'react-native';
import type { SKY_COLORS } from '@/constants/tokens';

import { NightScene } from './NightScene';
import { Text } from './Text';

const MOON = { xPercent: 86, yPercent: 19, radius: 12 };

type Props = { sky: keyof typeof SKY_COLORS; title: string; message: string };

export const SceneBanner = ({ sky, title, message }: Props) => (
  <View className="gap-1 overflow-hidden rounded-card px-4 pb-4 pt-14">
    <NightScene sky={sky} moon={MOON} hillsHeightPercent={45} />
    <Text role="heading" aria-level={2} variant="heading">
      {title}
    </Text>
    <Text>{message}</Text>
  </View>
);
