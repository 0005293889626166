import { createPhraseMatcher } from './createPhraseMatcher';

const VOCABULARY = { wordLists: { colour: ['red|dark blue'] }, spellings: {}, typoTolerantWords: [], ignoredWords: [] };

const createMatcher = (phrase) =>
  createPhraseMatcher({ vocabularies: [VOCABULARY], topics: [{ topic: 'test', phrases: [phrase] }], exceptions: [] });

test.each([
  ['(a|the old) boat', 'a boat, the old boat, the boat', 2],
  ['a [small] boat', 'a boat, a small boat, a big boat', 2],
  ['<colour> boat', 'red boat, dark blue boat, blue boat', 2],
  ['a * boat', 'a big boat, a boat', 1],
  ['a ... boat', 'a one two three four boat', 1],
  ['a ... boat', 'a one two three four five boat', 0],
  ['a ... boat', 'a sail. One boat', 0],
  ['a boat $', 'a boat, a boat trip, a boat', 2],
  ['a boat', 'a, boat', 0]
])('the phrase "%s" matches "%s" %i times', (phrase, text, expectedCount) => {
  expect(createMatcher(phrase)(text)).toEqual([{ topic: 'test', matchCount: expectedCount }]);
});

test.each(['<unknown> boat', 'un daño', '[a] boat', '(a|the boat'])('rejects the malformed phrase "%s"', (phrase) => {
  expect(() => createMatcher(phrase)).toThrow();
});
