import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { seekBy, setVoiceMuted } from '@/stores/playback/engine';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import forwardIcon from '@iconify-icons/mdi/fast-forward-15';
import rewindIcon from '@iconify-icons/mdi/rewind-15';
import vibrateIcon from '@iconify-icons/mdi/vibrate';
import vibrateOffIcon from '@iconify-icons/mdi/vibrate-off';
import volumeIcon from '@iconify-icons/mdi/volume-high';
import volumeOffIcon from '@iconify-icons/mdi/volume-off';
import type { ContentItem } from '@leeward/domain';

import { PlayPauseButton } from './PlayPauseButton';

const SKIP_SEC = 15;

const VoiceToggle = () => {
  const { t } = useTranslation('player');
  const isMuted = usePlaybackStore((state) => state.isVoiceMuted);
  return (
    <IconButton
      icon={isMuted ? volumeOffIcon : volumeIcon}
      color="mist"
      size={22}
      label={t(isMuted ? 'unmuteVoice' : 'muteVoice')}
      onPress={() => setVoiceMuted(!isMuted)}
    />
  );
};

const HapticsToggle = () => {
  const { t } = useTranslation('player');
  const hasHaptics = usePlaybackStore((state) => state.hasHaptics);
  return (
    <IconButton
      icon={hasHaptics ? vibrateIcon : vibrateOffIcon}
      color="mist"
      size={22}
      label={t(hasHaptics ? 'disableHaptics' : 'enableHaptics')}
      onPress={() => usePlaybackStore.setState({ hasHaptics: !hasHaptics })}
    />
  );
};

type Props = { item: ContentItem; hasPacer: boolean };

export const TransportControls = ({ item, hasPacer }: Props) => {
  const { t } = useTranslation('player');
  return (
    <View className="-mx-2.5 flex-row items-center py-3">
      {hasPacer && <VoiceToggle />}
      <View className="flex-1 items-center">
        <View className="w-full max-w-[236px] flex-row items-center justify-around">
          <IconButton
            icon={rewindIcon}
            size={34}
            label={t('skipBack', { seconds: SKIP_SEC })}
            onPress={() => seekBy(-SKIP_SEC)}
          />
          <PlayPauseButton item={item} size={66} />
          <IconButton
            icon={forwardIcon}
            size={34}
            label={t('skipForward', { seconds: SKIP_SEC })}
            onPress={() => seekBy(SKIP_SEC)}
          />
        </View>
      </View>
      {hasPacer && <HapticsToggle />}
    </View>
  );
};
