import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_600SemiBold } from '@expo-google-fonts/cairo/600SemiBold';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DeviceContext } from '@/lib/device/DeviceContext';
import type { DeviceAdapters } from '@/lib/device/types';
import { DataProvider } from '@/lib/queries/DataProvider';

const FONTS = { Cairo_400Regular, Cairo_600SemiBold, Cairo_700Bold, ...Ionicons.font };
const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  device: DeviceAdapters;
  apiUrl: string | undefined;
}

export function AppRoot({ device, apiUrl }: AppRootProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  if (!apiUrl) {
    throw new Error('apiUrl is empty: set EXPO_PUBLIC_API_URL to the address of the server');
  }
  return (
    <DeviceContext value={device}>
      <DataProvider baseUrl={apiUrl} fetch={fetch}>
        {(areFontsLoaded || fontError !== null) && (
          <GestureHandlerRootView onLayout={SplashScreen.hide}>
            <KeyboardProvider>
              <ExpoRoot context={routeContext} />
            </KeyboardProvider>
          </GestureHandlerRootView>
        )}
      </DataProvider>
    </DeviceContext>
  );
}
