import { collapseWhitespace } from './collapseWhitespace';

/** Removes case, diacritics, apostrophes and repeated whitespace, so that two spellings of a text compare equal. */
export const normalizeSearchText = (text: string): string =>
  collapseWhitespace(
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'’‘`ʼ]/g, '')
      .toLowerCase()
  );

/** Returns a predicate that is true for a normalized text that contains every word of `query`. */
export const createSearchMatcher = (query: string): ((normalizedText: string) => boolean) => {
  const queryWords = normalizeSearchText(query).split(' ');
  return (normalizedText) => queryWords.every((word) => normalizedText.includes(word));
};
