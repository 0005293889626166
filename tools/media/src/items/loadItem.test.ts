import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'yaml';

import { listItemIds, loadItem, parseItem } from './loadItem';

const text = { en: 'Hello.', es: 'Hola.' };
const validSource = { type: 'meditation', title: text, description: text, isPremium: false, script: [{ say: text }] };
const parseSource = (overrides) => parseItem('example', stringify({ ...validSource, ...overrides }));

test('omitted tags default to an empty list', () => {
  assert.deepEqual(parseSource({}).patternTags, []);
});

const INVALID_SOURCES = [
  ['a missing translation', { script: [{ say: { en: 'Hello.' } }] }, /script\[0\]\.say\.es is a required field/],
  ['a misspelt key', { isBundeled: true }, /item has unknown keys: isBundeled/],
  ['an unknown tag', { patternTags: ['fright'] }, /patternTags\[0\] must be one of .*fight, flight/],
  ['a negative pause', { script: [{ pause: -1 }] }, /script\[0\]\.pause must be a positive number/],
  ['a script entry with two keys', { script: [{ say: text, pause: 1 }] }, /script\[0\] must have exactly one/],
  ['a sound without a soundscape', { type: 'sound' }, /requires a soundscape/],
  ['a video without a first step', { type: 'video' }, /script\[0\] to be a step/]
];

for (const [description, overrides, expectedMessage] of INVALID_SOURCES) {
  test(`the error for ${description} names the cause`, () => {
    assert.throws(() => parseSource(overrides), expectedMessage);
  });
}

test('every item of the catalogue is valid', () => {
  for (const id of listItemIds()) assert.doesNotThrow(() => loadItem(id), id);
});
