import { createEntry } from '../../../test/support/journalFixtures';

import { createEntrySearch, getEntryExcerpt } from './entrySearch';

const ENTRIES = [
  createEntry('a', { situation: 'At the Café (again)', insight: 'I don’t have to answer', emotions: { anger: 6 } }),
  createEntry('b', { reaction: 'Привет 😀', differentlyNote: 'Took a breath' })
];

test.each([
  ['  CAFE ', ['a']],
  ["answer don't cafe", ['a']],
  ['(again', ['a']],
  ['enfado', ['a']],
  ['привет', ['b']],
  ['😀', ['b']],
  ['breath', ['b']],
  ['cafe breath', []],
  ['.*', []],
  [' ', ['a', 'b']]
])('the query "%s" finds %j', (query, expectedIds) => {
  const { searchEntries } = createEntrySearch(new Map([['anger', 'Enfado']]));
  expect(searchEntries(ENTRIES, query).map(({ id }) => id)).toEqual(expectedIds);
});

test('searches the new text of an edited entry', () => {
  const { searchEntries } = createEntrySearch(new Map());
  searchEntries(ENTRIES, 'harbour');
  expect(searchEntries([createEntry('a', { situation: 'At the harbour' })], 'harbour')).toHaveLength(1);
});

test('the excerpt is the first text that is not blank, on one line', () => {
  expect(getEntryExcerpt(createEntry('a', { situation: ' ', insight: 'One\n\ntwo' }).data)).toBe('One two');
});

test('the excerpt starts shortly before the match', () => {
  const { data } = createEntry('a', { situation: 'No match', insight: '1 2 3 4 5 6 7 8 Café 9' });
  expect(getEntryExcerpt(data, 'cafe')).toBe('…3 4 5 6 7 8 Café 9');
});
