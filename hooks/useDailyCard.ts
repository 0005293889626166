import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getCardDate, pickDailyCard } from '@leeward/domain';

import { showSaveError } from './showSaveError';
import { useContentItems } from './useContent';
import { saveRecord, useRecord } from './useRecords';

const DATE_POLL_INTERVAL_MS = 60_000;

const subscribeToDate = (checkDate: () => void) => {
  const timer = setInterval(checkDate, DATE_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
};

/** Today's inspiration card. `card` is undefined until the catalogue has loaded once. */
export const useDailyCard = () => {
  const date = useSyncExternalStore(subscribeToDate, () => getCardDate(new Date()));
  const { data: items, isLoading } = useContentItems();
  const storedCard = useRecord('dailyCard', date).record?.data;
  const card = useMemo(
    () => items && (items.find((item) => item.id === storedCard?.contentItemId) ?? pickDailyCard(items, date)),
    [items, storedCard, date]
  );
  const isSaved = storedCard?.savedByUser === true;

  const toggleSaved = () => {
    if (card)
      saveRecord('dailyCard', date, { date, contentItemId: card.id, savedByUser: !isSaved }).catch(showSaveError);
  };
  return { card, isLoading, isSaved, toggleSaved };
};
