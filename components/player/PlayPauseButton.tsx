import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { COLORS } from '@/constants/tokens';
import { useIsPremium } from '@/hooks/useEntitlement';
import { usePlayItem } from '@/hooks/usePlayItem';
import { pausePlayback, resumePlayback } from '@/stores/playback/engine';
import { selectIsRunning, usePlaybackStore } from '@/stores/playback/playbackStore';
import pauseIcon from '@iconify-icons/mdi/pause';
import playIcon from '@iconify-icons/mdi/play';
import type { ContentItem } from '@leeward/domain';

type Props = { item: ContentItem; size: number };

export const PlayPauseButton = ({ item, size }: Props) => {
  const { t } = useTranslation('player');
  const isRunning = usePlaybackStore(selectIsRunning);
  const isLoading = usePlaybackStore((state) => state.status === 'loading');
  const isPremium = useIsPremium();
  const playItem = usePlayItem();

  const togglePlayback = () => {
    if (isRunning) pausePlayback();
    // A link can select a locked download, and a subscription can expire during a pause.
    else if (item.isPremium && !isPremium) playItem(item);
    else resumePlayback();
  };

  return (
    <Pressable
      role="button"
      aria-label={t(isRunning ? 'pause' : 'play')}
      aria-busy={isLoading}
      onPress={togglePlayback}
      className="items-center justify-center rounded-full bg-sea active:opacity-70"
      style={{ width: size, height: size }}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={COLORS.night} />
      ) : (
        <Icon icon={isRunning ? pauseIcon : playIcon} color="night" size={size * 0.6} />
      )}
    </Pressable>
  );
};
