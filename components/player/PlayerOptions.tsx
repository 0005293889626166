import { View } from 'react-native';
import type { ContentItem } from '@leeward/domain';

import { SleepTimerOption } from './SleepTimerOption';
import { SoundscapeOption } from './SoundscapeOption';
import { TranscriptOption } from './TranscriptOption';

export const PlayerOptions = ({ item }: { item: ContentItem }) => {
  const isAudio = item.type !== 'video';
  const isSpoken = item.type !== 'sound';
  return (
    <View className="-mx-4 flex-row flex-wrap justify-center gap-x-1.5">
      {isAudio && <SleepTimerOption />}
      {isAudio && isSpoken && <SoundscapeOption />}
      {isSpoken && <TranscriptOption item={item} />}
    </View>
  );
};
