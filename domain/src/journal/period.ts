import { type EmotionValence, getEmotionValence } from './emotions';
import type { JournalEntry } from './entry';
import { getMeanIntensity, MIN_TREND_ENTRY_COUNT } from './entryCounts';
import { type DayRange, filterEntries } from './entryFilter';
import { getEntryDay } from './entryTime';

export const PERIOD_DAY_COUNTS = [30, 90, 365] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

export type EntryBucket = DayRange & { entries: JournalEntry[] };

export type JournalPeriod = EntryBucket & {
  /** The entries of the equally long period before. Null if either period has too few for a comparison. */
  previousEntries: JournalEntry[] | null;
};

/** Returns the `dayCount` days that end with `today`. */
export const selectPeriod = (allEntries: readonly JournalEntry[], today: number, dayCount: number): JournalPeriod => {
  const firstDay = today - dayCount + 1;
  // No upper bound: after a flight west, the latest entry can be dated tomorrow.
  const entries = filterEntries(allEntries, { dayRange: { firstDay, lastDay: Infinity } });
  const previousEntries = filterEntries(allEntries, {
    dayRange: { firstDay: firstDay - dayCount, lastDay: firstDay - 1 }
  });
  const isComparable = Math.min(entries.length, previousEntries.length) >= MIN_TREND_ENTRY_COUNT;
  return { firstDay, lastDay: today, entries, previousEntries: isComparable ? previousEntries : null };
};

/** Splits a period into `bucketCount` consecutive ranges whose lengths differ by at most one day, oldest first. */
export const splitPeriod = ({ firstDay, lastDay, entries }: EntryBucket, bucketCount: number): EntryBucket[] => {
  const dayCount = lastDay - firstDay + 1;
  const getBucketStart = (index: number) => firstDay + Math.ceil((index * dayCount) / bucketCount);
  const buckets = Array.from({ length: bucketCount }, (_, index): EntryBucket => ({
    firstDay: getBucketStart(index),
    lastDay: getBucketStart(index + 1) - 1,
    entries: []
  }));
  for (const entry of entries) {
    const dayIndex = Math.min(getEntryDay(entry.data), lastDay) - firstDay;
    buckets[Math.floor((dayIndex * bucketCount) / dayCount)]?.entries.push(entry);
  }
  return buckets;
};

const getComparableIntensity = (entries: JournalEntry[], valence: EmotionValence) => {
  const ratedEntries = entries.filter(({ data }) =>
    data.emotions.some(({ name }) => getEmotionValence(name) === valence)
  );
  return ratedEntries.length >= MIN_TREND_ENTRY_COUNT ? getMeanIntensity(ratedEntries, valence) : null;
};

/** Returns the change of the mean intensity, or null if either period has too few entries with `valence`. */
export const getIntensityChange = (period: JournalPeriod, valence: EmotionValence): number | null => {
  const currentIntensity = getComparableIntensity(period.entries, valence);
  const previousIntensity = getComparableIntensity(period.previousEntries ?? [], valence);
  return currentIntensity === null || previousIntensity === null ? null : currentIntensity - previousIntensity;
};
