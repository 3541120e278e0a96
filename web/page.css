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
