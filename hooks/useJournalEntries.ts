import { useMemo } from 'react';
import { sortEntries } from '@leeward/domain';

import { useRecords } from './useRecords';

/** Every journal entry on this device, newest first. */
export const useJournalEntries = () => {
  const { records, isLoaded } = useRecords('journalEntry');
  const entries = useMemo(() => sortEntries(records), [records]);
  return { entries, isLoaded };
};
