import moment, { type Moment } from 'moment';

import type { JournalEntryData } from '../sync/kinds/journalEntry';
import { DAY_MS, MINUTE_MS } from '../time';

export type EntryTime = Pick<JournalEntryData, 'createdAt' | 'utcOffsetMin'>;

/** Records `date` with the UTC offset that the device's time zone has on that date. */
export const createEntryTime = (date: Date): EntryTime => ({
  createdAt: date.toISOString(),
  // A subtraction, because negation gives -0 in UTC.
  utcOffsetMin: 0 - Math.round(date.getTimezoneOffset())
});

/** Returns the entry's time at the UTC offset where it was written. */
export const getEntryMoment = ({ createdAt, utcOffsetMin }: EntryTime): Moment =>
  moment(Date.parse(createdAt)).utcOffset(utcOffsetMin);

/** Returns the date in the device's time zone that has the entry's wall-clock time, for a date picker. */
export const getEntryWallClock = (time: EntryTime): Date =>
  new Date(getEntryMoment(time).format('YYYY-MM-DDTHH:mm:ss'));

/** Returns the calendar day on which the entry was written, in days since 1970-01-01. */
export const getEntryDay = ({ createdAt, utcOffsetMin }: EntryTime): number =>
  Math.floor((Date.parse(createdAt) + utcOffsetMin * MINUTE_MS) / DAY_MS);

/** Inverse of getEntryDay, for formatting. */
export const getDayMoment = (day: number): Moment => moment.utc(day * DAY_MS);

/** Checks the date that an entry is moved to. A date before 1970 is taken for a typing error. */
export const findEntryDateError = (date: Date, now: Date): 'invalid_date' | 'future_date' | null => {
  if (Number.isNaN(date.getTime()) || date.getTime() < 0) return 'invalid_date';
  return date > now ? 'future_date' : null;
};
