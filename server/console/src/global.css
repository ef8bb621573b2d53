@font-face {
  font-family: compass-icons;
  src: url('@mattermost/compass-icons/font/compass-icons.woff2') format('woff2');
}

.icon {
  font-family: compass-icons;
  font-style: normal;
  font-weight: 400;
  line-height: 1;
}

body {
  overflow-wrap: break-word;
}

/* Keeps a focused input clear of the sticky form footer. */
form :is(input, textarea, button) {
  scroll-margin-bottom: 88px;
}
