import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createEntryTime, getEntryDay } from '@leeward/domain';

const DATE_POLL_INTERVAL_MS = 60_000;

export const subscribeToDate = (checkDate: () => void) => {
  const timer = setInterval(checkDate, DATE_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
};

/** The device's calendar day, in the unit of getEntryDay. */
export const useToday = (): number =>
  useSyncExternalStore(subscribeToDate, () => getEntryDay(createEntryTime(new Date())));
