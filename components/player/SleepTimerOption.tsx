import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { RadioRows } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePlaybackStore } from '@/stores/playback/playbackStore';
import { setSleepTimer } from '@/stores/playback/sleepTimer';
import { SLEEP_TIMER_MINUTES, type SleepTimerMinutes } from '@leeward/domain';

export const SleepTimerOption = () => {
  const { t } = useTranslation('player');
  const [isOpen, setIsOpen] = useState(false);
  const selectedMinutes = usePlaybackStore(({ sleepTimer }) => sleepTimer?.minutes ?? null);
  const remainingMinutes = usePlaybackStore(({ sleepTimer }) => Math.ceil((sleepTimer?.remainingSec ?? 0) / 60));

  const selectMinutes = (minutes: SleepTimerMinutes | null) => {
    setSleepTimer(minutes);
    setIsOpen(false);
  };

  return (
    <>
      <Chip
        label={selectedMinutes ? t('sleepTimer.remaining', { minutes: remainingMinutes }) : t('sleepTimer.title')}
        isSelected={selectedMinutes !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('sleepTimer.title')} onClose={() => setIsOpen(false)}>
        <Text color="mist">{t('sleepTimer.hint')}</Text>
        <RadioRows
          label={t('sleepTimer.title')}
          options={[...SLEEP_TIMER_MINUTES, null]}
          value={selectedMinutes}
          getOptionLabel={(minutes) => (minutes ? t('sleepTimer.minutes', { minutes }) : t('sleepTimer.off'))}
          onChange={selectMinutes}
        />
      </Sheet>
    </>
  );
};
