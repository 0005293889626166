import { useFontScale } from './useFontScale';

const LARGE_TEXT_MIN_SCALE = 1.4;

/** True at the text sizes where a row must stack its parts or omit decoration, so that a word still fits on a line. */
export const useIsLargeText = (): boolean => useFontScale() >= LARGE_TEXT_MIN_SCALE;
