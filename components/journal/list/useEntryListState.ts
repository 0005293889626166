import { useDeferredValue, useMemo, useState } from 'react';
import { useJournalEntries } from '@/hooks/useJournalEntries';
import { type EntryFilter, filterEntries } from '@leeward/domain';

import { useEntrySearch } from './useEntrySearch';

type ListFilter = Pick<EntryFilter, 'emotion' | 'pattern'> & { query: string };

export const useEntryListState = () => {
  const { entries, isLoaded } = useJournalEntries();
  const searchEntries = useEntrySearch(entries);
  const [filter, setFilter] = useState<ListFilter>({ query: '' });
  // The field shows a keystroke before the list answers it.
  const appliedFilter = useDeferredValue(filter);
  const results = useMemo(
    () => searchEntries(filterEntries(entries, appliedFilter), appliedFilter.query),
    [entries, appliedFilter, searchEntries]
  );

  return {
    entries,
    isLoaded,
    results,
    filter,
    appliedFilter,
    isFiltered: Boolean(appliedFilter.query.trim() || appliedFilter.emotion || appliedFilter.pattern),
    updateFilter: (changes: Partial<ListFilter>) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => setFilter({ query: '' })
  };
};

export type EntryListState = ReturnType<typeof useEntryListState>;
