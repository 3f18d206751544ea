:root {
  color-scheme: light dark;
  --inset-top: 47px;
  --inset-side: 0px;
  --inset-bottom: 34px;
}

@media (max-height: 500px) {
  :root {
    --inset-top: 0px;
    --inset-side: 47px;
    --inset-bottom: 21px;
  }
}

@media (min-width: 600px) and (min-height: 600px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A desktop browser's env(safe-area-inset-*) values are zero and cannot be set. */
[style*='safe-area-inset'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

/* Phones draw neither scrollbars that take space nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone breaks a word that is wider than its row, where a browser widens the text. */
[dir='auto'] {
  min-width: 0;
}

/* A phone's multi-line field grows with its text. */
textarea {
  field-sizing: content;
}

/* The status bar's clock and the home indicator. */
html::before,
html::after {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  mix-blend-mode: difference;
}

html::before {
  content: '9:41';
  top: 0;
  left: 36px;
  height: var(--inset-top);
  overflow: hidden;
  color: white;
  font: 15px / var(--inset-top) Inter-SemiBold;
}

html::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
