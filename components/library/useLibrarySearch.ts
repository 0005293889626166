import { useDeferredValue, useMemo, useState } from 'react';
import { usePracticeItems } from '@/hooks/usePracticeItems';
import { createLibraryIndex, type LibraryFilter, searchLibrary } from '@leeward/domain';

const NO_FILTER: LibraryFilter = { query: '', type: null };

export const useLibrarySearch = () => {
  const { items, query: catalogueQuery } = usePracticeItems();
  const [filter, setFilter] = useState(NO_FILTER);
  // The field shows a keystroke at once, however long the list takes to render.
  const deferredFilter = useDeferredValue(filter);
  const index = useMemo(() => createLibraryIndex(items), [items]);
  const results = useMemo(() => searchLibrary(index, deferredFilter), [index, deferredFilter]);

  return {
    catalogueQuery,
    filter,
    results,
    updateFilter: (changes: Partial<LibraryFilter>) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => setFilter(NO_FILTER)
  };
};
