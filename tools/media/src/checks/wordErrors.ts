/** Lowercases `text` and drops its punctuation. Spelling variants and homophones stay distinct. */
export const splitWords = (text: string) =>
  text
    .toLowerCase()
    .replaceAll('’', "'")
    .match(/\p{L}+('\p{L}+)*/gu) ?? [];

/** Levenshtein distance over words: substitutions, deletions and insertions. */
export const countWordErrors = (expectedWords: string[], recognizedWords: string[]) => {
  let previousRow = Array.from({ length: recognizedWords.length + 1 }, (_, index) => index);
  for (const [rowIndex, expectedWord] of expectedWords.entries()) {
    const row = [rowIndex + 1];
    for (const [index, recognizedWord] of recognizedWords.entries()) {
      const substitutionCost = previousRow[index]! + Number(expectedWord !== recognizedWord);
      row.push(Math.min(substitutionCost, previousRow[index + 1]! + 1, row[index]! + 1));
    }
    previousRow = row;
  }
  return previousRow.at(-1)!;
};
