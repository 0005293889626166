import type { Pattern } from '../map/dimensions';
import type { JournalEntryData } from '../sync/kinds/journalEntry';

import type { JournalEntry } from './entry';
import { getEntryDay } from './entryTime';

/** Inclusive, in the unit of getEntryDay. */
export type DayRange = { firstDay: number; lastDay: number };

export type EntryFilter = { emotion?: string; pattern?: Pattern; dayRange?: DayRange };

const isDayInRange = (day: number, { firstDay, lastDay }: DayRange) => day >= firstDay && day <= lastDay;

const matchesFilter = (entry: JournalEntryData, { emotion, pattern, dayRange }: EntryFilter) =>
  (!emotion || entry.emotions.some(({ name }) => name === emotion)) &&
  (!pattern || entry.reactionPattern === pattern) &&
  (!dayRange || isDayInRange(getEntryDay(entry), dayRange));

export const filterEntries = <Entry extends JournalEntry>(entries: readonly Entry[], filter: EntryFilter): Entry[] =>
  entries.filter(({ data }) => matchesFilter(data, filter));
