import type { SleepTimerMinutes } from '@leeward/domain';

import { usePlaybackStore } from './playbackStore';

// There is no setTimeout here: a locked Android phone suspends JavaScript timers but still delivers progress events.
let deadlineMs = 0;

/** Moves the deadline, so that the time spent paused does not count. */
export const resumeSleepTimer = (): void => {
  deadlineMs = Date.now() + (usePlaybackStore.getState().sleepTimer?.remainingSec ?? 0) * 1000;
};

export const setSleepTimer = (minutes: SleepTimerMinutes | null): void => {
  usePlaybackStore.setState({ sleepTimer: minutes && { minutes, remainingSec: minutes * 60 } });
  resumeSleepTimer();
};

/** Returns the remaining seconds, or Infinity without a timer. */
export const advanceSleepTimer = (): number => {
  const { sleepTimer } = usePlaybackStore.getState();
  if (!sleepTimer) return Infinity;
  const remainingSec = (deadlineMs - Date.now()) / 1000;
  usePlaybackStore.setState({ sleepTimer: { ...sleepTimer, remainingSec } });
  return remainingSec;
};
