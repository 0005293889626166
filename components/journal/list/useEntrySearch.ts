import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createEntrySearch, EMOTIONS_BY_FAMILY, type JournalEntry, PATTERNS } from '@leeward/domain';

const INDEX_BATCH_SIZE = 100;

/** Returns the search function, and indexes `entries` in small batches so that the first search need not. */
export const useEntrySearch = (entries: JournalEntry[]) => {
  const { t } = useTranslation(['journal', 'common']);
  const { indexEntries, searchEntries } = useMemo(() => {
    const emotionNames = Object.values(EMOTIONS_BY_FAMILY).flat();
    const emotionLabels = emotionNames.map((name) => [name, t(`emotions.${name}`)] as const);
    const patternLabels = PATTERNS.map((pattern) => [pattern, t(`common:patterns.${pattern}`)] as const);
    return createEntrySearch(new Map<string, string>([...emotionLabels, ...patternLabels]));
  }, [t]);

  useEffect(() => {
    const indexBatch = (startIndex: number) => {
      const endIndex = startIndex + INDEX_BATCH_SIZE;
      indexEntries(entries.slice(startIndex, endIndex));
      if (endIndex < entries.length) timer = setTimeout(() => indexBatch(endIndex));
    };
    let timer = setTimeout(() => indexBatch(0));
    return () => clearTimeout(timer);
  }, [entries, indexEntries]);

  return searchEntries;
};
