import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { LinkingAdapter } from '../types';

export const linking: LinkingAdapter = {
  // `canOpenURL` needs each scheme declared in both manifests; `openURL` just rejects.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),

  async openInAppBrowser(url) {
    await openBrowserAsync(url);
  },

  openSettings: () => Linking.openSettings(),
};
