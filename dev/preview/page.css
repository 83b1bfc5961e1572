@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../../src/assets/fonts/Fraunces-SemiBold.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  font:
    15px/20px Inter-Regular,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root:empty::after {
  content: 'Loading…';
  display: grid;
  height: 100%;
  place-items: center;
  opacity: 0.7;
}

/* A covered screen keeps its size, as on a phone. Without one, FlashList mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The navigator's web header is taller than a native one, and does not inset its actions. */
#root div:has(> div > div > h1[aria-level='1']) {
  height: auto !important;
}

#root div:has(> div > h1[aria-level='1']) {
  flex: none;
  height: 48px;
  padding-inline: 8px;
}

#root div:has(> div > h1[aria-level='1']) [aria-label$='back'] {
  margin-inline-start: -2px;
}
