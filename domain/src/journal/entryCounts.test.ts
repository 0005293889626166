import { createEntry } from '../../../test/support/journalFixtures';

import { countEmotions, countPatterns, findLeadingPattern, getMeanIntensity } from './entryCounts';

const ENTRIES = [
  createEntry('a', { emotions: { joy: 10, anger: 6 }, reactionPattern: 'fight' }),
  createEntry('b', { emotions: { anger: 3 }, reactionPattern: 'fawn' }),
  createEntry('c', { emotions: { anger: 0 } })
];

test('counts each emotion with its mean intensity and its reactions, most frequent first', () => {
  expect(countEmotions(ENTRIES)).toEqual([
    { name: 'anger', count: 3, meanIntensity: 3, patternCounts: { fight: 1, flight: 0, freeze: 0, fawn: 1 } },
    { name: 'joy', count: 1, meanIntensity: 10, patternCounts: { fight: 1, flight: 0, freeze: 0, fawn: 0 } }
  ]);
});

test('counts a reaction pattern once for each entry', () => {
  expect(countPatterns(ENTRIES)).toEqual({ fight: 1, flight: 0, freeze: 0, fawn: 1 });
});

test('averages difficult and pleasant emotions separately', () => {
  expect(getMeanIntensity(ENTRIES, 'difficult')).toBe(3);
  expect(getMeanIntensity(ENTRIES, 'pleasant')).toBe(10);
});

test.each([
  ['a clear lead', { fight: 1, flight: 3, freeze: 1, fawn: 0 }, 'flight'],
  ['a tie', { fight: 3, flight: 3, freeze: 1, fawn: 0 }, null],
  ['too few entries', { fight: 4, flight: 0, freeze: 0, fawn: 0 }, null]
])('finds the leading pattern for %s', (_name, patternCounts, expectedPattern) => {
  expect(findLeadingPattern(patternCounts)).toBe(expectedPattern);
});
