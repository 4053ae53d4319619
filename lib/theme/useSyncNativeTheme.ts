import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from './useTheme';

/** Paints the native root view, which shows behind sheets and transitions, in the theme's colour. */
export function useSyncNativeTheme(): void {
  const { background } = useTheme().colors;
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
