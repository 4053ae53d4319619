/* react-native-web ignores `thumbColor` on a switch that is on, and draws the thumb teal. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* Chromium paints an autofilled input blue, over the field's own fill. */
input:autofill {
  background-clip: text;
}

/*
 * A phone keeps the layout of a covered screen. The web stack hides it with `display: none`, where
 * a virtualized list measures its rows at zero height, mounts them all and loses its position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
