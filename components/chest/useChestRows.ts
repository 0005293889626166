import { useMemo } from 'react';
import { usePracticeItems } from '@/hooks/usePracticeItems';
import { useRecords } from '@/hooks/useRecords';
import type { ContentItem } from '@leeward/domain';

export type ChestRow = {
  /** The record id: an item id for a favourite, and a date for a card. */
  id: string;
  section: 'favourites' | 'cards';
  item: ContentItem;
  isFirstOfSection: boolean;
};

/** The favourites and then the saved cards, each newest first. */
export const useChestRows = () => {
  const { itemsById, query } = usePracticeItems();
  const favourites = useRecords('favourite');
  const cards = useRecords('dailyCard');

  const rows = useMemo(() => {
    const createRows = (
      section: ChestRow['section'],
      records: { id: string; data: { contentItemId: string } }[]
    ): ChestRow[] =>
      records
        .flatMap(({ id, data }) => {
          const item = itemsById.get(data.contentItemId);
          return item ? [{ id, section, item }] : [];
        })
        .map((row, index) => ({ ...row, isFirstOfSection: index === 0 }));

    const sortedFavourites = [...favourites.records].sort((first, second) =>
      second.data.addedAt.localeCompare(first.data.addedAt)
    );
    const savedCards = cards.records
      .filter(({ data }) => data.savedByUser)
      .sort((first, second) => second.id.localeCompare(first.id));
    return [...createRows('favourites', sortedFavourites), ...createRows('cards', savedCards)];
  }, [favourites.records, cards.records, itemsById]);

  return { rows, isLoaded: favourites.isLoaded && cards.isLoaded, query };
};
