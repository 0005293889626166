import type { Vocabulary } from './types';

export const ANY_WORD = '*';
export const CLAUSE_END = '$';

const GAP = '...';
const MAX_GAP_WORD_COUNT = 4;
const SLOT_PATTERN = /\(.*?\)|\[.*?\]|\.{3}(?: \.{3})*|\S+/g;

/** One position of a phrase. */
export type Slot = {
  /** The word sequences that can fill the slot. An empty sequence makes it optional. */
  sequences: string[][];
  /** Present if every sequence starts with a literal word. It rejects most tokens with one lookup. */
  firstWords?: Set<string | undefined>;
};

const createSlot = (sequences: string[][]): Slot => {
  const firstWords = new Set(sequences.map((sequence) => sequence[0]));
  const hasWildcard = firstWords.has(undefined) || firstWords.has(ANY_WORD) || firstWords.has(CLAUSE_END);
  return hasWildcard ? { sequences } : { sequences, firstWords };
};

const createGapSlot = (maxWordCount: number): Slot => ({
  sequences: Array.from({ length: maxWordCount + 1 }, (_, wordCount) => Array<string>(wordCount).fill(ANY_WORD))
});

/**
 * Returns a parser for the notation of the phrase tables:
 *
 *     (a|b c)  one of the alternatives     <name>  an alternative of that word list
 *     [a|b c]  one of them, or nothing     $       the end of a clause
 *     *        any one word                ...     up to four words of the same sentence
 *
 * Groups do not nest.
 */
export const createPhraseParser = (vocabularies: Vocabulary[], correctSpelling: (words: string[]) => string[]) => {
  const parseSequence = (alternative: string) => correctSpelling(alternative.split(' '));

  const wordLists = new Map<string, string[][]>();
  for (const [name, rows] of vocabularies.flatMap((vocabulary) => Object.entries(vocabulary.wordLists))) {
    wordLists.set(`<${name}>`, rows.flatMap((row) => row.split('|')).map(parseSequence));
  }

  const parseAlternative = (alternative: string): string[][] => {
    const wordList = wordLists.get(alternative);
    if (wordList) return wordList;
    if (!/^[a-z0-9 *$]+$/.test(alternative)) {
      throw new Error(`Alternative "${alternative}" is neither a word list nor a sequence of normalized words.`);
    }
    return [parseSequence(alternative)];
  };

  const parseSlot = (source: string): Slot => {
    if (source.startsWith(GAP)) return createGapSlot(source.split(' ').length * MAX_GAP_WORD_COUNT);
    const alternatives = source.replace(/^[([](.*)[)\]]$/, '$1').split('|');
    const sequences = alternatives.flatMap(parseAlternative);
    return createSlot(source.startsWith('[') ? [[], ...sequences] : sequences);
  };

  return (phrase: string): Slot[] => (phrase.match(SLOT_PATTERN) ?? []).map(parseSlot);
};
