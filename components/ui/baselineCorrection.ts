import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { FONT_HEIGHT_RATIO } from '@/constants/typography';

/**
 * When a line is shorter than its font, iOS cuts the whole difference from the top, where Android
 * cuts half from each side. That lifts the text and clips the accents of capitals. The returned
 * style moves the text back down, and leaves the space that it takes in the layout unchanged.
 */
export function getBaselineCorrection(style: StyleProp<TextStyle>, fontScale: number): TextStyle {
  const { fontSize = 0, lineHeight = 0, ...box } = StyleSheet.flatten(style);
  const offset = (Math.max(fontSize * FONT_HEIGHT_RATIO - lineHeight, 0) / 2) * fontScale;
  return {
    paddingTop: Number(box.paddingTop ?? box.paddingVertical ?? box.padding ?? 0) + offset,
    marginBottom: Number(box.marginBottom ?? box.marginVertical ?? box.margin ?? 0) - offset,
  };
}
