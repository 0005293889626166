import { type JournalEntryData, journalEntrySchema } from '../sync/kinds/journalEntry';

import { createEntryTime } from './entryTime';

export const JOURNAL_TEXT_FIELDS = ['situation', 'reaction', 'insight', 'differentlyNote'] as const;
export type JournalTextField = (typeof JOURNAL_TEXT_FIELDS)[number];

export type JournalEntry = { id: string; data: JournalEntryData };

/** Returns the data of an entry written at `now`. Whatever `fields` omits is empty. */
export const createJournalEntryData = (now: Date, fields: Partial<JournalEntryData> = {}): JournalEntryData => ({
  situation: '',
  emotions: [],
  reaction: '',
  reactionPattern: null,
  insight: '',
  differentlyNote: '',
  ...createEntryTime(now),
  ...fields
});

/** Returns the texts that are not blank, in the editor's order. */
export const listEntryTexts = (entry: JournalEntryData): string[] =>
  JOURNAL_TEXT_FIELDS.map((field) => entry[field]).filter((text) => text.trim() !== '');

/** True if `entry` has an emotion, a reaction pattern or any text. */
export const hasEntryContent = (entry: JournalEntryData): boolean =>
  entry.emotions.length > 0 || entry.reactionPattern !== null || listEntryTexts(entry).length > 0;

export const journalEntryFormSchema = journalEntrySchema.test(
  'hasContent',
  (entry, { createError }) => hasEntryContent(entry) || createError({ path: 'emotions', message: 'empty_entry' })
);

/** Equal times are ordered by id, so that every device shows the same order. */
export const sortNewestFirst = <Item extends { id: string }>(
  items: readonly Item[],
  getTimestamp: (item: Item) => string
): Item[] =>
  items
    .map((item) => ({ item, timeMs: Date.parse(getTimestamp(item)) }))
    .sort((first, second) => second.timeMs - first.timeMs || (first.item.id < second.item.id ? 1 : -1))
    .map(({ item }) => item);

export const sortEntries = <Entry extends JournalEntry>(entries: readonly Entry[]): Entry[] =>
  sortNewestFirst(entries, ({ data }) => data.createdAt);
