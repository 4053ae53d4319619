import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';

import { useThemeStore } from './themeStore';
import { useTheme } from './useTheme';

/** Applies the theme to native interfaces, and to the root view that shows behind transitions. */
export function useSyncNativeTheme(): void {
  const { appearance } = useDevice();
  const preference = useThemeStore((state) => state.preference);
  const { background } = useTheme().colors;

  useEffect(() => {
    appearance.setColorScheme(preference);
  }, [appearance, preference]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
