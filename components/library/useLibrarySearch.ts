import { useMemo } from 'react';
import { usePracticeItems } from '@/hooks/usePracticeItems';
import { createLibraryIndex, type LibraryFilter, searchLibrary } from '@leeward/domain';

export const useLibrarySearch = (filter: LibraryFilter) => {
  const { items, query: catalogueQuery } = usePracticeItems();
  const index = useMemo(() => createLibraryIndex(items), [items]);
  const results = useMemo(() => searchLibrary(index, filter), [index, filter]);
  return { catalogueQuery, results };
};
