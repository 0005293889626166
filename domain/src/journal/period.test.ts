import { createEntries, createEntry, TODAY } from '../../../test/support/journalFixtures';

import { filterEntries } from './entryFilter';
import { getIntensityChange, PERIOD_DAY_COUNTS, selectPeriod, splitPeriod } from './period';

const DAILY_ENTRIES = Array.from({ length: 400 }, (_, daysAgo) => createEntry(String(daysAgo), { daysAgo }));

test('30 days are today and the 29 days before', () => {
  expect(selectPeriod(DAILY_ENTRIES, TODAY, 30).entries).toEqual(DAILY_ENTRIES.slice(0, 30));
});

test('the previous period ends the day before the current one starts', () => {
  expect(selectPeriod(DAILY_ENTRIES, TODAY, 30).previousEntries).toEqual(DAILY_ENTRIES.slice(30, 60));
});

test.each([
  [4, 5],
  [5, 4]
])('does not compare %i entries with %i previous ones', (entryCount, previousCount) => {
  const entries = [
    ...createEntries('current', entryCount),
    ...createEntries('previous', previousCount, { daysAgo: 40 })
  ];
  expect(selectPeriod(entries, TODAY, 30).previousEntries).toBeNull();
});

test.each(PERIOD_DAY_COUNTS)('each entry of %i days is in the one bucket whose range contains it', (dayCount) => {
  const buckets = splitPeriod(selectPeriod(DAILY_ENTRIES, TODAY, dayCount), 15);
  expect(buckets.flatMap(({ entries }) => entries)).toHaveLength(dayCount);
  for (const bucket of buckets) expect(bucket.entries).toEqual(filterEntries(DAILY_ENTRIES, { dayRange: bucket }));
});

test('an entry dated tomorrow counts in the last bucket', () => {
  const entry = createEntry('a', { daysAgo: -1 });
  expect(splitPeriod(selectPeriod([entry], TODAY, 30), 5).at(-1).entries).toEqual([entry]);
});

describe('intensity change', () => {
  const entries = [
    ...createEntries('current', 5, { emotions: { anger: 4 } }),
    ...createEntries('previous', 5, { daysAgo: 40, emotions: { fear: 7, joy: 2 } }),
    createEntry('pleasant', { emotions: { joy: 9 } })
  ];
  const period = selectPeriod(entries, TODAY, 30);

  test('is the difference of the two means', () => {
    expect(getIntensityChange(period, 'difficult')).toBe(-3);
  });

  test('is null for a valence with few entries', () => {
    expect(getIntensityChange(period, 'pleasant')).toBeNull();
  });
});
