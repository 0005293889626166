import { normalizeSearchText } from '../../text/searchText';

export const SENTENCE_BREAK = '.';
const CLAUSE_BREAK = ',';
/** A line break, an ellipsis or an emoji, which may or may not end a clause. */
export const SOFT_BREAK = '~';

const SOFT_BREAK_PATTERN = /[\r\n…\u2600-\u27bf]|\.{2,}|[\ud83c-\ud83e][\udc00-\udfff]/g;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200d\u2060]/g;
const TOKEN_PATTERN = /[a-z0-9]+|[.,~]/g;
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a' };

export const isBreak = (token: string | undefined): boolean =>
  token === SENTENCE_BREAK || token === CLAUSE_BREAK || token === SOFT_BREAK;

const restoreCensoredWords = (text: string): string =>
  text
    .replace(/\bk[!*]ll/g, 'kill')
    .replace(/\bd[!*]e\b/g, 'die')
    .replace(/[s$][u*][i!*1]c[i!*1]d/g, 'suicid');

const replaceDigitsWithLetters = (token: string): string =>
  /^[a-z]+\d/.test(token) ? token.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit) : token;

/** Splits `text` into normalized words and break tokens. The last token is always a break. */
export const tokenizeText = (text: string): string[] => {
  // NFKD would turn an acute accent that is used as an apostrophe into a space.
  const markedText = text.replace(/´/g, '').replace(INVISIBLE_CHARACTER_PATTERN, '').replace(SOFT_BREAK_PATTERN, ' ~ ');
  const normalizedText = restoreCensoredWords(normalizeSearchText(markedText))
    .replace(/([a-z])\1\1+/g, '$1')
    .replace(/(\d) ?kms\b/g, '$1 km')
    .replace(/[!?;]/g, SENTENCE_BREAK)
    .replace(/[:()–—]| - /g, CLAUSE_BREAK);

  return (`${normalizedText}${SENTENCE_BREAK}`.match(TOKEN_PATTERN) ?? [])
    .filter((token, index, tokens) => token !== SOFT_BREAK || !isBreak(tokens[index - 1]))
    .map(replaceDigitsWithLetters);
};
