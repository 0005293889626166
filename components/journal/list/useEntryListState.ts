import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournalEntries } from '@/hooks/useJournalEntries';
import { createEntrySearch, EMOTIONS_BY_FAMILY, type EntryFilter, filterEntries, PATTERNS } from '@leeward/domain';

export type ListFilter = Pick<EntryFilter, 'emotion' | 'pattern'> & { query: string };

const NO_FILTER: ListFilter = { query: '' };

const useEntrySearch = () => {
  const { t } = useTranslation(['journal', 'common']);
  return useMemo(() => {
    const emotionLabels = Object.values(EMOTIONS_BY_FAMILY)
      .flat()
      .map((name) => [name, t(`emotions.${name}`)] as const);
    const patternLabels = PATTERNS.map((pattern) => [pattern, t(`common:patterns.${pattern}`)] as const);
    return createEntrySearch(new Map<string, string>([...emotionLabels, ...patternLabels]));
  }, [t]);
};

export const useEntryListState = () => {
  const { entries, isLoaded } = useJournalEntries();
  const { searchEntries } = useEntrySearch();
  const [filter, setFilter] = useState(NO_FILTER);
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
    clearFilter: () => setFilter(NO_FILTER)
  };
};

export type EntryListState = ReturnType<typeof useEntryListState>;
