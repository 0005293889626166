@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  color-scheme: dark;
}

/* A multiline field grows with its text, as it does on phones. */
textarea {
  field-sizing: content;
}
