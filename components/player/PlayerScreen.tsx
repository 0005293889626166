import { useTranslation } from 'react-i18next';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import headphonesIcon from '@iconify-icons/mdi/headphones';

import { AudioPlayerView } from './AudioPlayerView';
import { usePlayerItem } from './usePlayerItem';
import { VideoPlayerView } from './VideoPlayerView';

export const PlayerScreen = () => {
  const { t } = useTranslation('player');
  const { item, isMissing, query } = usePlayerItem();

  if (item) return item.type === 'video' ? <VideoPlayerView item={item} /> : <AudioPlayerView item={item} />;
  return (
    <Screen title={t('title')}>
      {isMissing ? (
        <MessageCard icon={headphonesIcon} title={t('missing.title')} message={t('missing.message')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};
