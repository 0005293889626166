export type Syllable = { onset: string[]; vowel: string; coda: string[]; isStressed: boolean };

/** In priority order. The accent has seseo and yeísmo. `x` is the velar fricative; `j` and `w` are glides. */
const SPELLING_RULES: [pattern: string, phones: string[]][] = [
  ['ch', ['tS']],
  ['ll', ['j']],
  ['rr|(?<=^|[nls])r', ['rr']],
  ['qu', ['k']],
  ['gu(?=[eiéí])', ['g']],
  ['g(?=[eiéí])|j', ['x']],
  ['xc(?=[eiéí])|x', ['k', 's']],
  ['s?c(?=[eiéí])|z', ['s']],
  ['c', ['k']],
  ['n(?=[vb])', ['m']],
  ['v', ['b']],
  ['ñ', ['J']],
  ['h', []],
  ['^y$|(?<=u)y$', ['i']],
  ['y|i(?=[aeouáéóú])|(?<=[aeoáéó])i', ['j']],
  ['ü|u(?=[aeioáéíó]|y$)|(?<=[aeoáéó])u', ['w']]
];
const GRAPHEME = new RegExp([...SPELLING_RULES.map(([pattern]) => `(${pattern})`), '.'].join('|'), 'gu');

const VOWEL = /^[aeiouáéíóú]$/;
const ACCENTED_VOWEL = /^[áéíóú]$/;
/** Matches the longest valid onset at the end of a space-separated consonant sequence. */
const ONSET = /(?<=^| )(([pbfkgtd] r|[pbfkg] l|[^jw ]+)( [jw])?|[jw])$/;

const UNSTRESSED_WORDS = new Set(
  `a al aunque como con cuando de del desde donde e el en entre hacia hasta la las le les lo los me mi mientras mis ni
  nos o para pero por porque que se si sin sobre su sus tan te tras tu tus u y`.split(/\s+/)
);

const convertToPhones = (word: string) =>
  [...word.matchAll(GRAPHEME)].flatMap(([grapheme, ...groups]) => {
    const rule = SPELLING_RULES[groups.findIndex((group) => group !== undefined)];
    return rule ? rule[1] : [grapheme];
  });

const splitSyllables = (phones: string[]) => {
  const syllables: Omit<Syllable, 'isStressed'>[] = [];
  let consonants: string[] = [];
  for (const phone of phones) {
    if (!VOWEL.test(phone)) {
      consonants.push(phone);
      continue;
    }
    const previous = syllables.at(-1);
    const onset = previous ? (consonants.join(' ').match(ONSET)?.[0].split(' ') ?? []) : consonants;
    previous?.coda.push(...consonants.slice(0, consonants.length - onset.length));
    syllables.push({ onset, vowel: phone, coda: [] });
    consonants = [];
  }
  syllables.at(-1)?.coda.push(...consonants);
  return syllables;
};

const findStressIndex = (word: string, vowels: string[]) => {
  if (UNSTRESSED_WORDS.has(word)) return -1;
  const accentIndex = vowels.findIndex((vowel) => ACCENTED_VOWEL.test(vowel));
  if (accentIndex >= 0) return accentIndex;
  return /[aeiouns]$/.test(word) ? Math.max(0, vowels.length - 2) : vowels.length - 1;
};

/** `word` must be lowercase and in Unicode NFC. */
export const transcribeSpanishWord = (word: string): Syllable[] => {
  const syllables = splitSyllables(convertToPhones(word));
  const vowels = syllables.map(({ vowel }) => vowel);
  const stressIndex = findStressIndex(word, vowels);
  return syllables.map((syllable, index) => ({
    ...syllable,
    vowel: syllable.vowel.normalize('NFD').charAt(0),
    isStressed: index === stressIndex
  }));
};
