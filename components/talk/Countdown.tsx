import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notificationAsync } from 'expo-haptics';
import { formatClock } from '@/components/player/formatClock';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

const TICK_INTERVAL_MS = 500;

/** Starts when it mounts. It compares against a deadline, because timers stop while the phone is locked. */
export const Countdown = ({ durationSec }: { durationSec: number }) => {
  const { t } = useTranslation('compass');
  const [remainingSec, setRemainingSec] = useState(durationSec);

  useEffect(() => {
    const deadline = Date.now() + durationSec * 1000;
    const timer = setInterval(() => {
      const secondsLeft = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
      setRemainingSec(secondsLeft);
      if (secondsLeft > 0) return;
      clearInterval(timer);
      void notificationAsync();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSec]);

  return (
    <>
      <Text role="timer" variant="display" className="text-center">
        {formatClock(remainingSec)}
      </Text>
      <ProgressBar label={t('talk.pause.length')} progress={1 - remainingSec / durationSec} />
      {remainingSec === 0 && (
        <Text role="alert" color="sea" className="text-center">
          {t('talk.pause.over')}
        </Text>
      )}
    </>
  );
};
