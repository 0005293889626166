const ELLIPSIS = '…';

/** Breaks `graphemes` into at most `maxLineCount` lines, at a space or hyphen where possible, and ellipsizes the rest. */
export const wrapText = (graphemes: string[], maxLineCount: number, isFitting: (line: string) => boolean): string[] => {
  const getPrefix = (length: number) => graphemes.slice(0, length).join('').trim();
  if (isFitting(getPrefix(graphemes.length))) return [getPrefix(graphemes.length)];

  const suffix = maxLineCount === 1 ? ELLIPSIS : '';
  let length = 1;
  while (length < graphemes.length && isFitting(getPrefix(length + 1) + suffix)) length++;
  if (maxLineCount === 1) return [getPrefix(length) + suffix];

  const breakIndex = Math.max(graphemes.lastIndexOf(' ', length - 1), graphemes.lastIndexOf('-', length - 1));
  const lineLength = breakIndex > 0 ? breakIndex + 1 : length;
  return [getPrefix(lineLength), ...wrapText(graphemes.slice(lineLength), maxLineCount - 1, isFitting)];
};
