import { useMemo } from 'react';
import { usePracticeItems } from '@/hooks/usePracticeItems';
import { useRecords } from '@/hooks/useRecords';
import type { CompletionData, ContentItem } from '@leeward/domain';

export type HistoryEntry = CompletionData & { id: string; item: ContentItem; isFirstOfDay: boolean };

const getLocalDay = (completion?: CompletionData) => completion && new Date(completion.completedAt).toDateString();

/** The completed library items, newest first. */
export const usePracticeHistory = () => {
  const { itemsById, query } = usePracticeItems();
  const { records, isLoaded } = useRecords('completion');

  const entries = useMemo(
    (): HistoryEntry[] =>
      records
        .flatMap(({ id, data }) => {
          const item = itemsById.get(data.contentItemId);
          return item ? [{ ...data, id, item }] : [];
        })
        .sort((first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt))
        .map((entry, index, sorted) => ({
          ...entry,
          isFirstOfDay: getLocalDay(entry) !== getLocalDay(sorted[index - 1])
        })),
    [records, itemsById]
  );
  return { entries, isLoaded, query };
};
