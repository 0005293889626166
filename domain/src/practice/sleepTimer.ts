export const SLEEP_TIMER_MINUTES = [15, 30, 60] as const;
export type SleepTimerMinutes = (typeof SLEEP_TIMER_MINUTES)[number];

const SLEEP_FADE_SEC = 30;

/** Returns a volume factor from 1 to 0. It is squared because a linear fade is heard as a late, sudden drop. */
export const getSleepFadeGain = (remainingSec: number): number =>
  Math.min(1, Math.max(0, remainingSec / SLEEP_FADE_SEC)) ** 2;
