import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '../types';
import { appearance } from './appearance';
import { appState } from './appState';
import { appSwitcher } from './appSwitcher';
import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './filePicker';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { linking } from './linking';
import { network } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export const nativeDevice: DeviceAdapters = {
  appearance,
  appState,
  appSwitcher,
  biometrics,
  calendar,
  clipboard,
  filePicker,
  fileTransfer,
  haptics,
  linking,
  network,
  notifications,
  secureStorage,
  sharing,
  createUuid: randomUUID,
  DateTimePicker,
};
