import type { JournalEntryData } from '../sync/kinds/journalEntry';
import { createSearchMatcher, normalizeSearchText } from '../text';

import { type JournalEntry, listEntryTexts } from './entry';

const EXCERPT_LEADING_WORD_COUNT = 6;

/** `labelsByName` has the display text of each emotion and reaction pattern, which a query also matches. */
export const createEntrySearch = (labelsByName: ReadonlyMap<string, string>) => {
  // An entry's data keeps its reference until it changes, so each version is normalized once.
  const searchTextCache = new WeakMap<JournalEntryData, string>();

  const getSearchText = (entry: JournalEntryData): string => {
    const cachedText = searchTextCache.get(entry);
    if (cachedText !== undefined) return cachedText;
    const names = [...entry.emotions.map(({ name }) => name), entry.reactionPattern ?? ''];
    const labels = names.map((name) => labelsByName.get(name) ?? name);
    const searchText = normalizeSearchText([...listEntryTexts(entry), ...labels].join(' '));
    searchTextCache.set(entry, searchText);
    return searchText;
  };

  return {
    /** Does ahead of time the normalization that a search would otherwise do. */
    indexEntries: (entries: JournalEntry[]): void => entries.forEach(({ data }) => getSearchText(data)),

    /** Returns the entries that contain every word of `query`. */
    searchEntries: <Entry extends JournalEntry>(entries: Entry[], query: string): Entry[] => {
      if (normalizeSearchText(query) === '') return entries;
      const matchesQuery = createSearchMatcher(query);
      return entries.filter(({ data }) => matchesQuery(getSearchText(data)));
    }
  };
};

/** Returns one line of the entry's text, starting shortly before the first match of `query` if there is one. */
export const getEntryExcerpt = (entry: JournalEntryData, query = ''): string => {
  const wordLists = listEntryTexts(entry).map((text) => text.trim().split(/\s+/));
  const queryWords = normalizeSearchText(query).split(' ').filter(Boolean);
  const matchesQuery = (word: string) => queryWords.some((queryWord) => normalizeSearchText(word).includes(queryWord));

  const words = wordLists.find((wordList) => wordList.some(matchesQuery)) ?? wordLists[0] ?? [];
  const startIndex = Math.max(0, words.findIndex(matchesQuery) - EXCERPT_LEADING_WORD_COUNT);
  return (startIndex > 0 ? '…' : '') + words.slice(startIndex).join(' ');
};
