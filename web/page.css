@font-face {
  font-family: Literata-Regular;
  src: url('./fonts/Literata-Regular.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Literata-Medium;
  src: url('./fonts/Literata-Medium.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Literata-SemiBold;
  src: url('./fonts/Literata-SemiBold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Literata-Bold;
  src: url('./fonts/Literata-Bold.woff2') format('woff2');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: light-dark(#f7faf8, #0f172a);
  text-rendering: geometricPrecision;
  word-spacing: 0.08em;
}

button,
input,
textarea {
  text-rendering: inherit;
  word-spacing: inherit;
}

#root {
  display: flex;
  overflow: hidden;
}

/* Green with a pale edge, to show on every ground. */
:where(
  button,
  [role='checkbox'],
  [role='radio'],
  [role='switch']
):focus-visible {
  outline: 3px solid light-dark(#15803d, #86efac);
  outline-offset: 2px;
  box-shadow: 0 0 0 2px light-dark(#ffffff, #0f172a);
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
