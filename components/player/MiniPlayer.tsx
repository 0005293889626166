import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ContentCover } from '@/components/content/ContentCover';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { stopPlayback } from '@/stores/playback/engine';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import closeIcon from '@iconify-icons/mdi/close';
import type { ContentItem } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { formatClock } from './formatClock';
import { PlayPauseButton } from './PlayPauseButton';

const StatusLine = ({ item }: { item: ContentItem }) => {
  const { t } = useTranslation('player');
  const text = usePlaybackStore(({ status, errorCode, sleepTimer, positionSec }) => {
    if (errorCode) return t(`problems.${errorCode}.title`);
    if (status === 'paused') return t('mini.paused');
    if (sleepTimer) return t('sleepTimer.remaining', { minutes: Math.ceil(sleepTimer.remainingSec / 60) });
    return item.type === 'sound'
      ? t('looping')
      : t('mini.remaining', { time: formatClock(item.durationSec - positionSec) });
  });
  return (
    <Text variant="small" numberOfLines={1}>
      {text}
    </Text>
  );
};

export const MiniPlayer = () => {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  const item = usePlaybackStore((state) => (state.status === 'ended' ? null : state.item));
  if (!item) return null;

  return (
    <View className="mx-2 mb-2 mt-1 flex-row items-center gap-1 rounded-card bg-raised py-1.5 pl-2 pr-1">
      <Pressable
        role="button"
        aria-label={t('mini.open', { title: item.title })}
        onPress={() => navigation.navigate('Player', { itemId: item.id })}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <ContentCover coverUrl={item.coverUrl} size={MIN_TOUCH_SIZE} />
        <View className="flex-1">
          <Text variant="smallStrong" numberOfLines={1}>
            {item.title}
          </Text>
          <StatusLine item={item} />
        </View>
      </Pressable>
      <PlayPauseButton item={item} size={MIN_TOUCH_SIZE} />
      <IconButton icon={closeIcon} color="mist" label={t('mini.stop')} onPress={stopPlayback} />
    </View>
  );
};
