import assert from 'node:assert/strict';
import { test } from 'node:test';

import { transcribeSpanishWord } from './spanishPhonemes';

const formatSyllable = ({ onset, vowel, coda, isStressed }) =>
  [isStressed ? "'" : '', ...onset, vowel, ...coda].join('');

const CASES = [
  ['a written accent marks the stress', 'respiración', "rres.pi.ra.'sjon"],
  ['a final vowel stresses the penultimate syllable', 'inhala', "i.'na.la"],
  ['a final r stresses the last syllable', 'bajar', "ba.'xar"],
  ['a function word has no stress', 'para', 'pa.ra'],
  ['an accented i forms no diphthong', 'día', "'di.a"],
  ['a stop and a liquid share an onset', 'hombros', "'om.bros"],
  ['u is silent between g and e', 'sigue', "'si.ge"],
  ['g before e is a fricative', 'ligero', "li.'xe.ro"]
];

for (const [rule, word, expected] of CASES) {
  test(rule, () => assert.equal(transcribeSpanishWord(word).map(formatSyllable).join('.'), expected));
}
