import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherAdapter } from '../types';

const MAX_BLUR_INTENSITY = 1;

export const appSwitcher: AppSwitcherAdapter = {
  setContentHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android has a single flag for both the app switcher and screenshots.
    return isHidden
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
