import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '../../AppRoot';
import { browserDevice } from './browserDevice';

declare global {
  interface Window {
    /**
     * The API address for an exported preview. `expo export` would inline the environment variable
     * into Metro's transform cache, which outlives the export and is shared between checkouts.
     */
    previewApiUrl?: string;
  }
}

const apiUrl = window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL;

registerRootComponent(function Preview() {
  return createElement(AppRoot, { device: browserDevice, apiUrl });
});
