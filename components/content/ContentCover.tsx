import { View } from 'react-native';
import { Image } from 'expo-image';
import { NightScene } from '@/components/ui/NightScene';

type Props = { coverUrl: string | null; size?: number };

/** The drawn scene shows for an item without a cover, and while the cover has not loaded. */
export const ContentCover = ({ coverUrl, size = 52 }: Props) => (
  <View aria-hidden className="overflow-hidden rounded-xl" style={{ width: size, height: size }}>
    <NightScene hasStars={false} moon={{ xPercent: 66, yPercent: 32, radius: size / 10 }} hillsHeightPercent={42} />
    {coverUrl && <Image source={coverUrl} recyclingKey={coverUrl} accessibilityLabel="" style={{ flex: 1 }} />}
  </View>
);
