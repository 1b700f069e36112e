/* Inputs draw their own focus border, and a phone's scroll bars take no space. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

body {
  background: black;
}

/* On a desktop, the preview keeps a phone's width. */
#root {
  max-width: 480px;
  margin-inline: auto;
}

/*
 * A covered screen keeps its layout, as on a phone. Under the navigator's `display: none`, a
 * virtualized list measures its rows as 0 high and mounts all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: it overrides an inline style. */
  display: flex !important;
  visibility: hidden;
}
