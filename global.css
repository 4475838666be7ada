@tailwind base;
@tailwind utilities;

/* A phone's text boxes grow with their text; this makes a browser's do the same. */
textarea {
  field-sizing: content;
}

/* A screen's or dialog's title takes focus only so that screen readers start there. */
h1:focus,
h2:focus {
  outline: none;
}
