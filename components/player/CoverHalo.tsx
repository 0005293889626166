import { View } from 'react-native';
import { ContentCover } from '@/components/content/ContentCover';

type Props = { coverUrl: string | null; size: number };

export const CoverHalo = ({ coverUrl, size }: Props) => {
  const ringWidth = size * 0.06;
  return (
    <View className="rounded-full bg-ink/5" style={{ padding: ringWidth }}>
      <View className="rounded-full bg-ink/10" style={{ padding: ringWidth }}>
        <View className="overflow-hidden rounded-full">
          <ContentCover coverUrl={coverUrl} size={size - 4 * ringWidth} />
        </View>
      </View>
    </View>
  );
};
