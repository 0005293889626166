import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNeedsConnection } from '@/hooks/useDownloads';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import type { ContentItem } from '@leeward/domain';

import { ItemHeading } from './ItemHeading';
import { PlaybackError } from './PlaybackError';
import { PlayerHeader } from './PlayerHeader';
import { PlayerOptions } from './PlayerOptions';
import { PracticeEnd } from './PracticeEnd';
import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';

/** How far the scene of an audio item reaches behind the controls. Only its dark hills have enough contrast for text. */
const SCENE_OVERLAP = 48;
const TYPICAL_CONTROLS_HEIGHT = 256;

type Props = { item: ContentItem; background: ReactNode; hasPacer?: boolean; children: ReactNode };

/** The parts that audio and video share. `children` fill the space above the controls until the item ends or fails. */
export const PlayerLayout = ({ item, background, hasPacer = false, children }: Props) => {
  const insets = useSafeAreaInsets();
  const needsConnection = useNeedsConnection(item);
  // A stream that loses its connection keeps buffering and reports no error.
  const errorCode = usePlaybackStore((state) =>
    state.status === 'loading' && needsConnection ? 'offline' : state.errorCode
  );
  const hasEnded = usePlaybackStore((state) => state.status === 'ended');
  const [controlsHeight, setControlsHeight] = useState(TYPICAL_CONTROLS_HEIGHT);
  const backgroundBottom = item.type === 'video' ? 0 : insets.bottom + controlsHeight - SCENE_OVERLAP;

  const renderStage = () => {
    if (errorCode) return <PlaybackError errorCode={errorCode} item={item} />;
    return hasEnded && !item.isSleepItem ? <PracticeEnd /> : children;
  };

  return (
    <View className="flex-1 bg-night" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="absolute inset-x-0 top-0" style={{ bottom: backgroundBottom }}>
        {background}
      </View>
      <PlayerHeader item={item} />
      <ScrollView className="flex-1" contentContainerClassName="grow px-5" alwaysBounceVertical={false}>
        {renderStage()}
        <View className="pb-4" onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}>
          <ItemHeading item={item} />
          <Scrubber item={item} />
          <TransportControls item={item} hasPacer={hasPacer} />
          <PlayerOptions item={item} />
        </View>
      </ScrollView>
    </View>
  );
};
