import { type ContentItem, PLAYABLE_TYPES, type PlayableType } from '../content';
import { createSearchMatcher, normalizeSearchText } from '../text';

type LibraryIndex = readonly { item: ContentItem; searchText: string }[];
export type LibraryFilter = { query: string; type: PlayableType | null };

const PUNCTUATION = /[-–—.,:;¿?¡!]/g;

/** Normalizes each title once, so that a keystroke only compares strings. Items are ordered by type, free first. */
export const createLibraryIndex = (items: readonly ContentItem[]): LibraryIndex =>
  PLAYABLE_TYPES.flatMap((type) =>
    items
      .filter((item) => item.type === type)
      .sort((first, second) => Number(first.isPremium) - Number(second.isPremium))
      // Without separators, "bodyscan" and "478" match "Body scan" and "4-7-8".
      .map((item) => ({ item, searchText: normalizeSearchText(item.title.replace(PUNCTUATION, '')).replace(/ /g, '') }))
  );

export const searchLibrary = (index: LibraryIndex, { query, type }: LibraryFilter): ContentItem[] => {
  const matchesQuery = createSearchMatcher(query.replace(PUNCTUATION, ' '));
  return index
    .filter(({ item, searchText }) => (type === null || item.type === type) && matchesQuery(searchText))
    .map(({ item }) => item);
};
