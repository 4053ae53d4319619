import type { NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';

import { RADII } from '@/constants/spacing';

const SHEET_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios'
    ? {
        presentation: 'formSheet',
        sheetAllowedDetents: [1],
        sheetGrabberVisible: true,
        sheetCornerRadius: RADII.hero,
      }
    : { presentation: 'modal', animation: 'slide_from_bottom' };

/** Presents every route in a `sheets/` directory as a sheet, and pushes the others. */
export function getStackOptions({
  route,
}: {
  route: { name: string };
}): NativeStackNavigationOptions {
  const isSheet = route.name.split('/').includes('sheets');
  return { headerShown: false, ...(isSheet && SHEET_OPTIONS) };
}
