import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '../../AppRoot';
import { browserDevice } from './browserDevice';

registerRootComponent(function Preview() {
  return createElement(AppRoot, { device: browserDevice, apiUrl: process.env.EXPO_PUBLIC_API_URL });
});
