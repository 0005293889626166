import type { Pattern } from '../map/dimensions';
import type { JournalEntryData } from '../sync/kinds/journalEntry';

import type { JournalEntry } from './entry';
import { getEntryDay } from './entryTime';

/** Inclusive, in the unit of getEntryDay. */
export type DayRange = { firstDay: number; lastDay: number };

export type EntryFilter = { emotion?: string; pattern?: Pattern; dayRange?: DayRange; hasDifferentlyNote?: true };

const isDayInRange = (day: number, { firstDay, lastDay }: DayRange) => day >= firstDay && day <= lastDay;

const matchesFilter = (entry: JournalEntryData, { emotion, pattern, dayRange, hasDifferentlyNote }: EntryFilter) =>
  (!emotion || entry.emotions.some(({ name }) => name === emotion)) &&
  (!pattern || entry.reactionPattern === pattern) &&
  (!hasDifferentlyNote || entry.differentlyNote.trim() !== '') &&
  (!dayRange || isDayInRange(getEntryDay(entry), dayRange));

export const filterEntries = <Entry extends JournalEntry>(entries: readonly Entry[], filter: EntryFilter): Entry[] =>
  entries.filter(({ data }) => matchesFilter(data, filter));
