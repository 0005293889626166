import { type Syllable, transcribeSpanishWord } from './spanishPhonemes';
import type { Segment, Voice } from './types';

const WORD = /\p{L}+/gu;
const CATALAN_SUBSTITUTES: Record<string, string> = { x: 'k', tS: 't S' };
/** Cepstral coefficient 0 of /x/, slightly below that of the model's /f/. */
const FRICATIVE_LOG_GAIN = 5;

const normalizeSentence = (sentence: string) =>
  sentence
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L} ,.;:?!]/gu, '');

const listWords = (sentence: string) => normalizeSentence(sentence).match(WORD) ?? [];

/** An opaque ASCII token, so Festival applies neither Catalan spelling rules nor its Latin-9 encoding. */
const createToken = (word: string) => `w${Buffer.from(word).toString('hex')}`;

const formatSyllable = ({ onset, vowel, coda, isStressed }: Syllable) => {
  const phones = [...onset, isStressed ? `${vowel}1` : vowel, ...coda];
  return `((${phones.map((phone) => CATALAN_SUBSTITUTES[phone] ?? phone).join(' ')}) ${Number(isStressed)})`;
};

const formatLexiconEntry = (word: string) =>
  `(lex.add.entry '("${createToken(word)}" nil (${transcribeSpanishWord(word).map(formatSyllable).join(' ')})))`;

const prepareInput = (sentences: string[]) => {
  const words = [...new Set(sentences.flatMap(listWords))];
  const functionWords = words.filter((word) => !transcribeSpanishWord(word).some(({ isStressed }) => isStressed));
  return {
    setup: [
      '(set! token_to_words (lambda (token name) (list name)))',
      '(set! postlex_rules_hooks nil)',
      `(set! guess_pos '((PRE ${functionWords.map(createToken).join(' ')})))`,
      ...words.map(formatLexiconEntry)
    ],
    texts: sentences.map((sentence) => normalizeSentence(sentence).replace(WORD, createToken))
  };
};

/** The release burst at the end of /k/ is velar friction, so sustaining it gives /x/, which Catalan lacks. */
const sustainBurst = ({ frames }: Segment): Segment => {
  const cepstrum = frames.at(-2)!.cepstrum.with(0, FRICATIVE_LOG_GAIN);
  return { phone: 'x', frames: frames.map(() => ({ cepstrum, pitchHz: 0 })) };
};

const restoreVelarFricatives = (segments: Segment[], sentence: string) => {
  const velarPhones = listWords(sentence)
    .flatMap(transcribeSpanishWord)
    .flatMap(({ onset, coda }) => [...onset, ...coda])
    .filter((phone) => phone === 'k' || phone === 'x');
  const fricatives = segments.filter(({ phone }) => phone === 'k').filter((_, index) => velarPhones[index] === 'x');
  return segments.map((segment) => (fricatives.includes(segment) ? sustainBurst(segment) : segment));
};

/** A Catalan acoustic model with a Spanish lexicon. */
export const spanishVoice: Voice = {
  festivalName: 'upc_ca_ona_hts',
  modelPath: '/usr/share/festival/voices/catalan/upc_ca_ona_hts/hts/upc_ca_ona.htsvoice',
  sampleRate: 16_000,
  cepstrumLength: 25,
  allPassConstant: 0.42,
  prepareInput,
  adjustSegments: restoreVelarFricatives
};
