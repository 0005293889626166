import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { seekTo } from '@/stores/playback/engine';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import type { ContentItem } from '@leeward/domain';

import { formatClock } from './formatClock';

const SEEK_STEP_SEC = 5;

export const Scrubber = ({ item }: { item: ContentItem }) => {
  const { t } = useTranslation('player');
  const playedSec = usePlaybackStore((state) => Math.floor(state.positionSec));
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const positionSec = draggedSec ?? playedSec;

  const commitPosition = (targetSec: number) => {
    setDraggedSec(null);
    seekTo(targetSec);
  };

  return (
    <View>
      <Slider
        label={t('position')}
        valueText={t('positionValue', { position: formatClock(positionSec), duration: formatClock(item.durationSec) })}
        value={positionSec}
        maximumValue={Math.ceil(item.durationSec)}
        increment={SEEK_STEP_SEC}
        onChange={setDraggedSec}
        onCommit={commitPosition}
      />
      <View className="pointer-events-none -mt-2.5 flex-row justify-between">
        <Text variant="small">{formatClock(positionSec)}</Text>
        <Text variant="small">
          {item.type === 'sound' ? t('looping') : `−${formatClock(item.durationSec - positionSec)}`}
        </Text>
      </View>
    </View>
  );
};
