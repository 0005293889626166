import { createEntry, TODAY } from '../../../test/support/journalFixtures';

import { filterEntries } from './entryFilter';

const ENTRIES = [
  createEntry('a', { daysAgo: 0, emotions: { anger: 6, guilt: 2 }, reactionPattern: 'fight' }),
  createEntry('b', { daysAgo: 1, emotions: { guilt: 5 }, reactionPattern: 'fawn' }),
  createEntry('c', { daysAgo: 2, emotions: { fear: 4 }, reactionPattern: 'fight' })
];

test.each([
  ['no filter', {}, ['a', 'b', 'c']],
  ['an emotion', { emotion: 'guilt' }, ['a', 'b']],
  ['a pattern', { pattern: 'fight' }, ['a', 'c']],
  ['an emotion and a pattern', { emotion: 'guilt', pattern: 'fight' }, ['a']],
  ['an inclusive day range', { dayRange: { firstDay: TODAY - 2, lastDay: TODAY - 1 } }, ['b', 'c']]
])('applies %s', (_name, filter, expectedIds) => {
  expect(filterEntries(ENTRIES, filter).map(({ id }) => id)).toEqual(expectedIds);
});
