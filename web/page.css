html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The theme's page colour, until the app has drawn. */
body {
  overflow: hidden;
  overscroll-behavior: none;
  background: #ffffff;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #2a2a2a;
  }
}

#root {
  display: flex;
  flex-direction: column;
}

/*
 * As on a phone, a screen that another covers keeps its size. With none, the
 * drawer would close, maps would lose their view and lists their place.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
