const DEFAULT_FONT_SIZE = 16;

// react-native-web always reports a font scale of 1. A browser's text size setting changes the root font size.
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export const useFontScale = (): number => fontScale;
