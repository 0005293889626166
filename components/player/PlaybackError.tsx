import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageCard } from '@/components/ui/MessageCard';
import { usePlayItem } from '@/hooks/usePlayItem';
import { type PlaybackErrorCode, usePlaybackStore } from '@/stores/playback/playbackStore';
import alertIcon from '@iconify-icons/mdi/alert-circle-outline';
import cloudOffIcon from '@iconify-icons/mdi/cloud-off-outline';
import lockIcon from '@iconify-icons/mdi/lock-outline';
import type { ContentItem } from '@leeward/domain';

const ICONS = { offline: cloudOffIcon, premium_required: lockIcon, unavailable: alertIcon };

type Props = { errorCode: PlaybackErrorCode; item: ContentItem };

export const PlaybackError = ({ errorCode, item }: Props) => {
  const { t } = useTranslation(['player', 'common']);
  const firstAidNeed = usePlaybackStore((state) => state.firstAidNeed);
  const playItem = usePlayItem();
  return (
    <View role="alert" className="grow justify-center pb-4">
      <MessageCard
        icon={ICONS[errorCode]}
        color="lamp"
        title={t(`problems.${errorCode}.title`)}
        message={t(`problems.${errorCode}.message`)}
        action={{ label: t('common:actions.retry'), onPress: () => playItem(item, firstAidNeed) }}
      />
    </View>
  );
};
