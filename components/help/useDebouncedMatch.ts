import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 400;

/**
 * Returns `matchText(text)`, updated when typing pauses. An unfinished sentence ("I don't want to live" before
 * "in a city") then causes no flicker, and a keystroke does no matching.
 */
export const useDebouncedMatch = <Result>(text: string, matchText: (text: string) => Result): Result => {
  // The first match of a non-empty text parses the phrase tables, which must not delay the opening of a screen.
  const [result, setResult] = useState(() => matchText(''));
  useEffect(() => {
    const timeout = setTimeout(() => setResult(matchText(text)), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text, matchText]);
  return result;
};
