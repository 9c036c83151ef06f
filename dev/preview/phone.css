@import './fonts.css';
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
* {
  scrollbar-width: none;
}
/* Multi-line inputs grow with their text on a phone. */
textarea {
  field-sizing: content;
}
