import * as LocalAuthentication from 'expo-local-authentication';

import { biometrics } from '@/lib/device/native/biometrics';

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const mockedModule = jest.mocked(LocalAuthentication);

it('is unavailable when the sensor has nothing enrolled', async () => {
  mockedModule.hasHardwareAsync.mockResolvedValue(true);
  mockedModule.isEnrolledAsync.mockResolvedValue(false);

  expect(await biometrics.isAvailable()).toBe(false);
});

it('treats a canceled prompt as a failure', async () => {
  mockedModule.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await biometrics.authenticate('Desbloquea Zaguán')).toBe(false);
});
