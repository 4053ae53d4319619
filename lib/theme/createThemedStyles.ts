import { StyleSheet } from 'react-native';

import { type Palette, PALETTES } from '@/constants/palette';

import { useTheme } from './useTheme';

/** Builds one style sheet per theme at import time, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
