import { ANY_WORD, CLAUSE_END, createPhraseParser, type Slot } from './createPhraseParser';
import { createSpellingCorrector } from './createSpellingCorrector';
import { isBreak, SENTENCE_BREAK, SOFT_BREAK, tokenizeText } from './tokenizeText';
import type { TokenRange, Vocabulary } from './types';

const MASKED_TOKEN = '#';

/** Parsed phrases by their first word. */
type PhraseIndex = Map<string, Slot[][]>;

const matchesToken = (word: string, token: string | undefined): boolean => {
  if (word === CLAUSE_END) return isBreak(token);
  if (word === ANY_WORD) return token !== undefined && token !== SENTENCE_BREAK;
  return word === token;
};

/** Returns the index after `sequence` if it occurs at `start`, and otherwise null. */
const findSequenceEnd = (sequence: string[], tokens: string[], start: number): number | null => {
  let index = start;
  for (const word of sequence) {
    if (tokens[index] === SOFT_BREAK && word !== CLAUSE_END) index += 1;
    if (!matchesToken(word, tokens[index])) return null;
    index += 1;
  }
  return index;
};

const findPhraseEnd = (slots: Slot[], tokens: string[], start: number, slotIndex = 0): number | null => {
  const slot = slots[slotIndex];
  if (!slot) return start;
  if (slot.firstWords && !slot.firstWords.has(tokens[start]) && tokens[start] !== SOFT_BREAK) return null;
  for (const sequence of slot.sequences) {
    const sequenceEnd = findSequenceEnd(sequence, tokens, start);
    const phraseEnd = sequenceEnd === null ? null : findPhraseEnd(slots, tokens, sequenceEnd, slotIndex + 1);
    if (phraseEnd !== null) return phraseEnd;
  }
  return null;
};

// A phrase has a bounded length, so the work for each token is bounded and the total is linear in the token count.
const findMatches = (phraseIndex: PhraseIndex, tokens: string[]): TokenRange[] => {
  const matches: TokenRange[] = [];
  tokens.forEach((token, start) => {
    for (const slots of phraseIndex.get(token) ?? []) {
      const end = findPhraseEnd(slots, tokens, start);
      if (end !== null) matches.push({ start, end });
    }
  });
  return matches;
};

const maskExceptions = (exceptionIndex: PhraseIndex, tokens: string[]): string[] => {
  const maskedTokens = [...tokens];
  for (const { start, end } of findMatches(exceptionIndex, tokens)) {
    // The next line may be an unrelated field, whose words must not complete an exception.
    if (!tokens.slice(start, end).includes(SOFT_BREAK)) maskedTokens.fill(MASKED_TOKEN, start, end);
  }
  return maskedTokens;
};

const createPhraseIndex = (phrases: string[], parsePhrase: (phrase: string) => Slot[]): PhraseIndex => {
  const phraseIndex: PhraseIndex = new Map();
  for (const phrase of phrases) {
    const [firstSlot, ...otherSlots] = parsePhrase(phrase);
    for (const sequence of firstSlot?.sequences ?? []) {
      const [firstWord] = sequence;
      if (!firstWord || firstWord === ANY_WORD) throw new Error(`Phrase "${phrase}" must start with a required word.`);
      const indexedPhrases = phraseIndex.get(firstWord) ?? [];
      indexedPhrases.push([{ sequences: [sequence] }, ...otherSlots]);
      phraseIndex.set(firstWord, indexedPhrases);
    }
  }
  return phraseIndex;
};

type MatcherOptions<Topic> = {
  vocabularies: Vocabulary[];
  topics: { topic: Topic; phrases: string[] }[];
  /** Phrases whose words count for no topic. */
  exceptions: string[];
};

/** Returns a function that counts, for each topic, the positions in a text at which one of its phrases starts. */
export const createPhraseMatcher = <Topic>({ vocabularies, topics, exceptions }: MatcherOptions<Topic>) => {
  const correctSpelling = createSpellingCorrector(vocabularies);
  const parsePhrase = createPhraseParser(vocabularies, correctSpelling);
  const exceptionIndex = createPhraseIndex(exceptions, parsePhrase);
  const topicIndexes = topics.map(({ topic, phrases }) => ({ topic, index: createPhraseIndex(phrases, parsePhrase) }));

  return (text: string) => {
    const tokens = maskExceptions(exceptionIndex, correctSpelling(tokenizeText(text)));
    return topicIndexes.map(({ topic, index }) => ({
      topic,
      matchCount: new Set(findMatches(index, tokens).map(({ start }) => start)).size
    }));
  };
};
