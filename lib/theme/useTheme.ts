import { useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/palette';

import { useThemeStore } from './themeStore';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

/** Returns the theme chosen in the settings, or else the phone's. */
export function useTheme(): Theme {
  const preference = useThemeStore((state) => state.preference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return { scheme, colors: PALETTES[scheme] };
}
