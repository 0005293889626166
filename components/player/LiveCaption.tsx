import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import { findCurrentCue, type Timeline } from '@leeward/domain';

const CAPTION_HIDE_DELAY_SEC = 4;
const SHORT_WINDOW_HEIGHT = 720;

type Props = Pick<Timeline, 'captions'> & { isOverVideo?: boolean };

export const LiveCaption = ({ captions, isOverVideo }: Props) => {
  const text = usePlaybackStore(
    ({ positionSec }) => findCurrentCue(captions, positionSec, CAPTION_HIDE_DELAY_SEC)?.text
  );
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  if (isOverVideo) {
    return text && <Text className="self-center rounded-control bg-night/80 px-3 py-1.5 text-center">{text}</Text>;
  }
  // The minimum height fits four lines, so that a new caption does not resize the pacer.
  return (
    <View className={isCompact ? 'my-1 min-h-[5rem] justify-center' : 'mb-4 min-h-[7rem] justify-center'}>
      <Text variant={isCompact ? 'small' : 'quote'} className="text-center" color="ink">
        {text}
      </Text>
    </View>
  );
};
