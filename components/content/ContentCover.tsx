import { useState } from 'react';
import { View } from 'react-native';
import { Image } from 'expo-image';
import { NightScene } from '@/components/ui/NightScene';

type Props = { coverUrl: string | null; size?: number };

/** The drawn scene replaces a cover that is missing or cannot be loaded. */
export const ContentCover = ({ coverUrl, size = 52 }: Props) => {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View aria-hidden className="overflow-hidden rounded-xl bg-raised" style={{ width: size, height: size }}>
      {coverUrl && coverUrl !== failedUrl ? (
        <Image
          source={coverUrl}
          recyclingKey={coverUrl}
          accessibilityLabel=""
          style={{ flex: 1 }}
          onError={() => setFailedUrl(coverUrl)}
        />
      ) : (
        <NightScene hasStars={false} moon={{ xPercent: 66, yPercent: 32, radius: size / 10 }} hillsHeightPercent={42} />
      )}
    </View>
  );
};
