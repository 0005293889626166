import type { EntryFilter, JournalPeriod } from '@leeward/domain';

/** The entries behind one bar or cell of a chart. */
export type EntrySelection = { title: string; filter: EntryFilter };

export type PatternSectionProps = { period: JournalPeriod; onSelect: (selection: EntrySelection) => void };
