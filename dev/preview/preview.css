/* react-native-web ignores `thumbColor` on a switch that is on, and draws the thumb teal. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* Chromium paints an autofilled input blue, over the field's own fill. */
input:autofill {
  background-clip: text;
}
