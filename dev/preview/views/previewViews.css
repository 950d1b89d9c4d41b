/* A browser scrolls an `overflow: hidden` container to a focused input, which displaces an opening sheet. */
[role='dialog'],
[role='dialog'] > div {
  overflow: clip !important;
}

/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: var(--thumb) !important;
}

/* A native multiline input is as high as its text, whereas a textarea defaults to two rows. */
textarea {
  field-sizing: content;
}
