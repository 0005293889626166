import { create } from 'zustand';
import { getServices } from '@/services/registry';

const STORAGE_KEY = 'serverClock';

/** An estimate of the server's time, and the device's time when that estimate was made. */
type ClockReading = { serverTimeMs: number; deviceTimeMs: number };

export const useServerClockStore = create<{ reading: ClockReading | null }>(() => ({ reading: null }));

const readStoredReading = async (): Promise<ClockReading | null> => {
  try {
    return JSON.parse((await getServices().storage.getItem(STORAGE_KEY)) ?? 'null');
  } catch {
    return null;
  }
};

export const setServerTime = async (serverTimeMs: number): Promise<void> => {
  const reading = { serverTimeMs, deviceTimeMs: Date.now() };
  useServerClockStore.setState({ reading });
  // If the write fails, the previous stored reading is still a valid base for the estimate.
  await getServices()
    .storage.setItem(STORAGE_KEY, JSON.stringify(reading))
    .catch(() => undefined);
};

/** Adds the time that has passed on the device. A backward change of the device's clock adds and subtracts nothing. */
export const advanceServerClock = async (): Promise<void> => {
  const storedReading = await readStoredReading();
  const reading = useServerClockStore.getState().reading ?? storedReading;
  await setServerTime(reading ? reading.serverTimeMs + Math.max(0, Date.now() - reading.deviceTimeMs) : Date.now());
};
