import type { Vocabulary } from './types';

export const ANY_WORD = '*';
export const CLAUSE_END = '$';

const GAP = '...';
const MAX_GAP_WORD_COUNT = 4;
const SLOT_PATTERN = /\(.*?\)|\[.*?\]|\S+/g;

/** The word sequences that can fill one position of a phrase. An empty sequence makes the slot optional. */
export type Slot = string[][];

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

  const wordLists = new Map<string, Slot>();
  for (const [name, rows] of vocabularies.flatMap((vocabulary) => Object.entries(vocabulary.wordLists))) {
    wordLists.set(`<${name}>`, rows.flatMap((row) => row.split('|')).map(parseSequence));
  }

  const parseAlternative = (alternative: string): Slot => {
    const wordList = wordLists.get(alternative);
    if (wordList) return wordList;
    if (!/^[a-z0-9 *$]+$/.test(alternative)) {
      throw new Error(`Alternative "${alternative}" is neither a word list nor a sequence of normalized words.`);
    }
    return [parseSequence(alternative)];
  };

  const parseSlot = (source: string): Slot => {
    if (source === GAP) {
      return Array.from({ length: MAX_GAP_WORD_COUNT + 1 }, (_, wordCount) => Array<string>(wordCount).fill(ANY_WORD));
    }
    const alternatives = source.replace(/^[([](.*)[)\]]$/, '$1').split('|');
    const sequences = alternatives.flatMap(parseAlternative);
    return source.startsWith('[') ? [[], ...sequences] : sequences;
  };

  return (phrase: string): Slot[] => (phrase.match(SLOT_PATTERN) ?? []).map(parseSlot);
};
