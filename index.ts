import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { nativeDevice } from '@/lib/device/native/nativeDevice';

import { AppRoot } from './AppRoot';

registerRootComponent(function App() {
  return createElement(AppRoot, { device: nativeDevice, apiUrl: process.env.EXPO_PUBLIC_API_URL });
});
