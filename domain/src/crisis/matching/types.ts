/** Every word in a vocabulary is in lower case, without diacritics or apostrophes. */
export type Vocabulary = {
  /** What `<name>` stands for in a phrase. Each row holds alternatives, separated by "|". */
  wordLists: Record<string, string[]>;
  /** A standard spelling and its variants, separated by "|". Each variant is one word. */
  spellings: Record<string, string>;
  /** Words that are also recognized with one typing error. None may be one edit away from an unrelated word. */
  typoTolerantWords: string[];
  /** Intensifiers that are removed before matching. Each row holds words, separated by "|". */
  ignoredWords: string[];
};

/** A range of tokens. `end` is exclusive. */
export type TokenRange = { start: number; end: number };
