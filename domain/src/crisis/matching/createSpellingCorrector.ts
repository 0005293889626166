import type { Vocabulary } from './types';

/** True if one insertion, deletion, substitution or transposition at most turns `first` into `second`. */
const isWithinOneEdit = (first: string, second: string): boolean => {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;

  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isTransposed && first.slice(index + 2) === second.slice(index + 2))
  );
};

/** Returns a function that replaces each token with its standard spelling and removes the ignored words. */
export const createSpellingCorrector = (vocabularies: Vocabulary[]) => {
  const typoTolerantWords = vocabularies.flatMap((vocabulary) => vocabulary.typoTolerantWords);
  const replacements = new Map(typoTolerantWords.map((word) => [word, [word]]));

  for (const { spellings, ignoredWords } of vocabularies) {
    for (const word of ignoredWords.flatMap((row) => row.split('|'))) replacements.set(word, []);
    for (const [spelling, variants] of Object.entries(spellings)) {
      for (const variant of variants.split('|')) replacements.set(variant, spelling.split(' '));
    }
  }

  return (tokens: string[]): string[] =>
    tokens.flatMap(
      (token) => replacements.get(token) ?? typoTolerantWords.find((word) => isWithinOneEdit(token, word)) ?? token
    );
};
