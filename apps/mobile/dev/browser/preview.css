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
