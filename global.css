@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  color-scheme: dark;
}

/* Sizes text in a row as Yoga does on phones. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

:focus-visible {
  outline: 2px solid theme('colors.ink');
  /* Inside the control, where a card or a scroll view cannot clip it. */
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px theme('colors.night');
}

/* A multiline field grows with its text, as it does on phones. */
textarea {
  field-sizing: content;
}
