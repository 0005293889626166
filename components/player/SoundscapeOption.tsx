import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { RadioChips } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useIsPremium } from '@/hooks/useEntitlement';
import { usePracticeItems } from '@/hooks/usePracticeItems';
import { setSoundscape, setSoundscapeVolume } from '@/stores/playback/engine';
import { usePlaybackStore } from '@/stores/playback/playbackStore';

const DEFAULT_SOUND_ID = 'rain';

const setVolumePercent = (percent: number) => setSoundscapeVolume(percent / 100);

const SoundscapeVolume = () => {
  const { t } = useTranslation('player');
  const percent = usePlaybackStore((state) => Math.round(state.soundscapeVolume * 100));
  return (
    <View>
      <Text variant="smallStrong" color="mist">
        {t('soundscape.volume')}
      </Text>
      <Slider
        label={t('soundscape.volume')}
        valueText={`${percent}%`}
        value={percent}
        maximumValue={100}
        increment={10}
        onChange={setVolumePercent}
      />
    </View>
  );
};

export const SoundscapeOption = () => {
  const { t } = useTranslation('player');
  const [isOpen, setIsOpen] = useState(false);
  const soundscape = usePlaybackStore((state) => state.soundscape);
  const errorCode = usePlaybackStore((state) => state.soundscapeErrorCode);
  const isPremium = useIsPremium();
  const sounds = usePracticeItems().items.filter((item) => item.type === 'sound' && (isPremium || !item.isPremium));

  const openSheet = () => {
    if (!soundscape) setSoundscape(sounds.find((sound) => sound.id === DEFAULT_SOUND_ID) ?? null);
    setIsOpen(true);
  };

  return (
    <>
      <Chip label={soundscape?.title ?? t('soundscape.add')} isSelected={soundscape !== null} onPress={openSheet} />
      <Sheet isOpen={isOpen} title={t('soundscape.title')} onClose={() => setIsOpen(false)}>
        <Text color="mist">{t('soundscape.hint')}</Text>
        <RadioChips
          label={t('soundscape.title')}
          options={[null, ...sounds]}
          value={soundscape && sounds.find(({ id }) => id === soundscape.id)}
          getOptionLabel={(sound) => sound?.title ?? t('soundscape.none')}
          onChange={setSoundscape}
        />
        {errorCode && <Notice isError message={t(`problems.${errorCode}.message`)} />}
        <SoundscapeVolume />
      </Sheet>
    </>
  );
};
