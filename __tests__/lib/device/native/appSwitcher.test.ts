import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appSwitcher } from '@/lib/device/native/appSwitcher';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
] as const)('on %s with isHidden %s calls %s', async (operatingSystem, isHidden, functionName) => {
  jest.replaceProperty(Platform, 'OS', operatingSystem);

  await appSwitcher.setContentHidden(isHidden);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
