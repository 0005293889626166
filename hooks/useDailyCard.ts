import { useMemo, useSyncExternalStore } from 'react';
import { getCardDate, pickDailyCard } from '@leeward/domain';

import { showSaveError } from './showSaveError';
import { useContentItems } from './useContent';
import { saveRecord, useRecord } from './useRecords';
import { subscribeToDate } from './useToday';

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
    if (card) {
      saveRecord('dailyCard', date, { date, contentItemId: card.id, savedByUser: !isSaved }).catch(showSaveError);
    }
  };
  return { card, isLoading, isSaved, toggleSaved };
};
