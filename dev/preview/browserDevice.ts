import type { DeviceAdapters } from '@/lib/device/types';

import { DateTimePicker } from './adapters/DateTimePicker';
import { filePicker, fileTransfer } from './adapters/files';
import { notifications } from './adapters/notifications';
import { calendar, clipboard, linking, sharing } from './adapters/systemInterfaces';
import { isPermissionDenied } from './deviceEvents';

const SECURE_KEY_PREFIX = 'secure.';

function subscribeToEvents(target: EventTarget, types: string[], listener: () => void): () => void {
  const controller = new AbortController();
  types.forEach((type) => target.addEventListener(type, listener, { signal: controller.signal }));
  return () => controller.abort();
}

export const browserDevice: DeviceAdapters = {
  appearance: { setColorScheme: () => {} },
  appState: {
    subscribe: (listener) =>
      subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
  },
  appSwitcher: { setContentHidden: async () => {} },
  biometrics: {
    isAvailable: async () => true,
    authenticate: async () => !isPermissionDenied('biometrics'),
  },
  calendar,
  clipboard,
  filePicker,
  fileTransfer,
  haptics: { play: () => {} },
  linking,
  network: {
    subscribe(listener) {
      listener(navigator.onLine);
      return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
    },
  },
  notifications,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  sharing,
  // `crypto.randomUUID` is missing over plain HTTP, but every object URL ends in a UUID.
  createUuid: () => URL.createObjectURL(new Blob()).slice(-36),
  DateTimePicker,
};
