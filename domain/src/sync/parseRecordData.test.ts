import fc from 'fast-check';

import { parseRecordData } from './parseRecordData';
import { RecordError } from './recordError';
import { RECORD_KINDS, RECORD_SCHEMAS } from './recordKinds';

const parseEntry = (fields) => parseRecordData('journalEntry', { createdAt: '2027-01-01T09:00:00Z', ...fields });

it('fills in defaults and drops unknown fields', () => {
  expect(parseRecordData('lessonProgress', { lessonId: 'lesson', userId: 'other' })).toEqual({
    lessonId: 'lesson',
    completedAt: null,
    answers: {}
  });
});

it.each([
  ['too_long', { situation: `${'a'.repeat(2000)}😀` }],
  ['out_of_range', { emotions: [{ name: 'anger', intensity: 11 }] }],
  ['invalid_value', { emotions: [{ name: 'anger', intensity: '6' }] }],
  ['invalid_value', { emotions: [{ name: 'anger', intensity: 6, note: 'Unlimited text' }] }],
  ['invalid_value', { emotions: [null] }],
  ['too_many', { emotions: Array(101).fill({ name: 'anger', intensity: 6 }) }],
  ['invalid_value', { createdAt: '2027-02-30T09:00:00Z' }],
  ['required', { createdAt: undefined }]
])('rejects an entry with %s (%#)', (code, fields) => {
  expect(() => parseEntry(fields)).toThrow(new RecordError(code));
});

it('names an invalid answer', () => {
  const parseAnswer = () =>
    parseRecordData('lessonProgress', { lessonId: 'lesson', answers: { p1: 'a'.repeat(4001) } });
  expect(parseAnswer).toThrow(expect.objectContaining({ code: 'too_long', field: 'answers.p1' }));
});

it('rejects a deeply nested value without a stack overflow', () => {
  const utcOffsetMin = JSON.parse('['.repeat(100_000) + ']'.repeat(100_000));
  expect(() => parseEntry({ utcOffsetMin })).toThrow(RecordError);
});

it.each(RECORD_KINDS)('throws nothing but a RecordError for arbitrary JSON in a %s', (kind) => {
  const fieldNames = fc.constantFrom(...Object.keys(RECORD_SCHEMAS[kind].fields));
  fc.assert(
    fc.property(fc.dictionary(fieldNames, fc.jsonValue(), { maxKeys: 2 }), (input) => {
      try {
        parseRecordData(kind, input);
      } catch (error) {
        expect(error).toBeInstanceOf(RecordError);
      }
    }),
    { seed: 1 }
  );
});
