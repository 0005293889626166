import type { SyncPhase } from './types';

const EDIT_DELAY_MS = 800;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

type Dependencies = { synchronizeRecords: () => Promise<void>; onPhaseChange: () => void };

/** Exponential back-off with jitter, so that devices do not all retry at once after an outage. */
const getRetryDelayMs = (failureCount: number): number =>
  Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);

/** Decides when to synchronize. Timers run only between start() and stop(). */
export const createSyncScheduler = ({ synchronizeRecords, onPhaseChange }: Dependencies) => {
  let isStarted = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeRun: Promise<void> | null = null;
  let queuedRun: Promise<void> | null = null;

  const cancelTimer = () => {
    clearTimeout(timer);
    timer = undefined;
  };

  // A running timer is kept, so continuous edits neither postpone a sync nor shorten the back-off.
  const scheduleSync = (delayMs: number) => {
    if (isStarted) timer ??= setTimeout(syncNow, delayMs);
  };

  const runSync = async () => {
    try {
      await synchronizeRecords();
      failureCount = 0;
    } catch {
      failureCount += 1;
      scheduleSync(getRetryDelayMs(failureCount));
    }
  };

  /** Resolves after a sync that started no earlier than this call. It never rejects. */
  const syncNow = (): Promise<void> => {
    cancelTimer();
    if (activeRun) {
      queuedRun ??= activeRun.then(() => {
        queuedRun = null;
        return syncNow();
      });
      return queuedRun;
    }
    activeRun = runSync().then(() => {
      activeRun = null;
      onPhaseChange();
    });
    onPhaseChange();
    return activeRun;
  };

  return {
    syncNow,
    scheduleSyncAfterEdit: () => scheduleSync(EDIT_DELAY_MS),
    getPhase: (): SyncPhase => {
      if (activeRun) return 'syncing';
      return failureCount > 0 ? 'failed' : 'idle';
    },
    start: () => {
      isStarted = true;
      failureCount = 0;
      void syncNow();
    },
    stop: () => {
      isStarted = false;
      cancelTimer();
    }
  };
};
