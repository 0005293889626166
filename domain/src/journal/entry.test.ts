import { createEntry } from '../../../test/support/journalFixtures';

import { journalEntryFormSchema, sortEntries } from './entry';

const validateEntry = (fields) => () => journalEntryFormSchema.validateSync(createEntry('a', fields).data);

test.each([{ emotions: { anger: 0 } }, { reactionPattern: 'freeze' }, { insight: 'I was tired' }])(
  'accepts an entry with only %j',
  (fields) => {
    expect(validateEntry(fields)).not.toThrow();
  }
);

test('rejects an entry with only whitespace', () => {
  expect(validateEntry({ situation: ' \n' })).toThrow('empty_entry');
});

test('counts an emoji as one character', () => {
  expect(validateEntry({ situation: 'a'.repeat(1999) + '😀' })).not.toThrow();
  expect(validateEntry({ situation: 'a'.repeat(2000) + '😀' })).toThrow('too_long');
});

test('sorts by instant, whatever the offset in the timestamp', () => {
  const entries = [
    createEntry('earlier', { createdAt: '2027-01-01T12:00:00+08:00' }),
    createEntry('later', { createdAt: '2027-01-01T05:00:00Z' })
  ];
  expect(sortEntries(entries).map(({ id }) => id)).toEqual(['later', 'earlier']);
});

test('sorts entries of the same time independently of the input order', () => {
  const [first, second] = [createEntry('a'), createEntry('b')];
  expect(sortEntries([first, second])).toEqual(sortEntries([second, first]));
});
