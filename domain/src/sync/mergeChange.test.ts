import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { createChange, createStamp } from '../../../test/server/support/syncClient';
import { createEntryData, createPersonData } from '../../../test/support/recordFixtures';

import { applyChanges } from './applyChanges';
import { mergeChange } from './mergeChange';
import { parseChange } from './parseChange';

/** `situation` is null for a deletion. */
const createEntryChange = (situation, minute, overrides = {}) => {
  const data = situation === null ? null : createEntryData({ situation });
  return parseChange(
    createChange('journalEntry', 'entry', data, { updatedAt: createStamp(minute), ...overrides }),
    Infinity
  );
};

const mergeChanges = (changes) =>
  changes.reduce((stored, change) => mergeChange(stored, change, randomUUID), undefined);

it('gives the same data for any arrival order of concurrent changes, ties included', () => {
  const changeArbitrary = fc
    .tuple(fc.constantFrom('a', 'b', 'c', null), fc.nat(2))
    .map(([situation, minute]) => createEntryChange(situation, minute));
  fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 2, maxLength: 5 }), (changes) => {
      expect(mergeChanges(changes.toReversed()).data).toEqual(mergeChanges(changes).data);
    }),
    { seed: 1 }
  );
});

it('applies an edit of the stored version even if its stamp is earlier', () => {
  const record = mergeChanges([
    createEntryChange('First', 10),
    createEntryChange('Second', 5, { baseUpdatedAt: createStamp(10) })
  ]);
  expect(record).toMatchObject({
    data: { situation: 'Second' },
    earlierVersions: [],
    updatedAt: '2024-01-01T00:10:00.001Z'
  });
});

it('ignores a change that arrives after a later change of its series', () => {
  const record = mergeChanges([
    createEntryChange('Second', 2, { series: { id: 'series', index: 1 } }),
    createEntryChange('First', 1, { series: { id: 'series', index: 0 } })
  ]);
  expect(record).toMatchObject({ data: { situation: 'Second' }, earlierVersions: [] });
});

it('keeps the 50 newest earlier versions', () => {
  const { earlierVersions } = mergeChanges(
    Array.from({ length: 60 }, (_, minute) => createEntryChange(`${minute}`, minute))
  );
  expect(earlierVersions.map(({ data }) => Number(data.situation))).toEqual(
    Array.from({ length: 50 }, (_, index) => 58 - index)
  );
});

it('refuses a change whose answers exceed the limit once merged', () => {
  const createAnswersChange = (prefix) => {
    const answers = Object.fromEntries(Array.from({ length: 12 }, (_, index) => [`${prefix}-${index}`, 'Text']));
    return parseChange(createChange('lessonProgress', 'lesson', { lessonId: 'lesson', answers }), Infinity);
  };
  const { refused } = applyChanges([], [createAnswersChange('a'), createAnswersChange('b')], randomUUID);
  expect(refused).toMatchObject([{ code: 'too_many' }]);
});

it('lets any edit replace the unedited parts of a record that a move created after a restore', () => {
  const createPersonChange = (data, overrides) =>
    parseChange(createChange('genogramPerson', 'person', createPersonData(data), overrides), Infinity);
  const move = { updatedAt: createStamp(9), baseUpdatedAt: createStamp(5), partStamps: { 'field:x': createStamp(9) } };
  const record = mergeChanges([
    createPersonChange({ notes: 'Outdated', x: 50 }, move),
    createPersonChange({ notes: 'Current' }, { updatedAt: createStamp(3) })
  ]);
  expect(record.data).toMatchObject({ notes: 'Current', x: 50 });
});
