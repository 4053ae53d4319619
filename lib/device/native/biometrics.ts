import * as LocalAuthentication from 'expo-local-authentication';

import type { BiometricsAdapter } from '../types';

export const biometrics: BiometricsAdapter = {
  async isAvailable() {
    return (
      (await LocalAuthentication.hasHardwareAsync()) &&
      (await LocalAuthentication.isEnrolledAsync())
    );
  },

  async authenticate(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel: 'Cancelar',
      fallbackLabel: 'Usar código',
    });
    return result.success;
  },
};
