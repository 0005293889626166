const defaultTheme = require('tailwindcss/defaultTheme');

const { COLORS, FONTS, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII } = require('./constants/tokens');

// Spacing is in px and font sizes are in rem, so a larger system text size scales only the text.
const pixelSpacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing).map((step) => [step, step === 'px' ? '1px' : `${Number(step) * 4}px`])
);

module.exports = {
  content: [`${__dirname}/{app,components}/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family, so font-bold must not also set font-weight.
  corePlugins: { fontWeight: false },
  theme: {
    spacing: { ...pixelSpacing, touch: `${MIN_TOUCH_SIZE}px` },
    colors: { ...COLORS, transparent: 'transparent' },
    extend: {
      fontFamily: FONTS,
      borderRadius: { card: `${RADII.card}px`, control: `${RADII.control}px` },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` }
    }
  }
};
