import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countWordErrors, splitWords } from './wordErrors';

const CASES = [
  ['case and punctuation are ignored', 'now let it go', 0],
  ['a substitution is one error', 'now let us go', 1],
  ['a deletion is one error', 'let it go', 1],
  ['an insertion is one error', 'now let it all go', 1],
  ['an empty result is one error per word', '', 4]
];

for (const [rule, recognized, expectedCount] of CASES) {
  test(rule, () => assert.equal(countWordErrors(splitWords('Now, let it go.'), splitWords(recognized)), expectedCount));
}
