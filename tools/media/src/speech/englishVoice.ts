import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import type { Voice } from './types';

type Pronunciations = { words: Record<string, string>; phrases: Record<string, string> };

const { words, phrases }: Pronunciations = parse(readFileSync(path.join(__dirname, 'pronunciations.yaml'), 'utf8'));

// The default statistical model pauses inside phrases, as in "talk you | out of it".
const PUNCTUATION_PHRASING =
  "(set! phrase_cart_tree simple_phrase_cart_tree) (Parameter.set 'Phrase_Method 'cart_tree)";

const formatLexiconEntry = ([word, phones]: [string, string]) =>
  `(lex.add.entry (list "${word}" nil (lex.syllabify.phstress '(${phones}))))`;

const convertToAscii = (sentence: string) =>
  sentence
    .replace(/(?<=\p{L})’(?=\p{L})/gu, "'")
    .normalize('NFD')
    .replace(/[^a-z ,.;:?!'-]/gi, '');

const respellPhrases = (sentence: string) =>
  Object.entries(phrases).reduce(
    (text, [phrase, respelling]) => text.replace(new RegExp(`\\b${phrase}\\b`, 'gi'), respelling),
    sentence
  );

export const englishVoice: Voice = {
  festivalName: 'cmu_us_slt_arctic_hts',
  modelPath: '/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice',
  sampleRate: 32_000,
  cepstrumLength: 45,
  // The model was trained with 0.45. A higher value lowers the formants to match the lowered pitch.
  allPassConstant: 0.465,
  prepareInput: (sentences) => ({
    setup: [PUNCTUATION_PHRASING, ...Object.entries(words).map(formatLexiconEntry)],
    texts: sentences.map(convertToAscii).map(respellPhrases)
  })
};
