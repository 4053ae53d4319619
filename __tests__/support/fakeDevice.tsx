import { TextInput } from 'react-native';

import type {
  DateTimePickerProps,
  DeviceAdapters,
  LocalNotification,
  PermissionStatus,
  PickResult,
  Unsubscribe,
} from '@/lib/device/types';

import { createId } from './fixtures/ids';
import type { InMemoryServer } from './inMemoryServer';

const CANCELED_PICK: PickResult = { status: 'canceled' };

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Every method is a Jest mock with a benign default. Uploads go to `server`. */
export function createFakeDevice(server: InMemoryServer) {
  const secureItems = new Map<string, string>();
  const networkEmitter = createEmitter<boolean>();
  const appStateEmitter = createEmitter<boolean>();
  const tapEmitter = createEmitter<string>();

  const adapters: DeviceAdapters = {
    appearance: { setColorScheme: jest.fn() },
    appState: { subscribe: appStateEmitter.subscribe },
    appSwitcher: { setContentHidden: jest.fn(async () => {}) },
    biometrics: { isAvailable: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    calendar: { addEvent: jest.fn(async () => 'saved') },
    clipboard: { copyText: jest.fn(async () => {}) },
    filePicker: {
      takePhoto: jest.fn(async () => CANCELED_PICK),
      pickPhotos: jest.fn(async () => CANCELED_PICK),
      pickFiles: jest.fn(async () => CANCELED_PICK),
    },
    fileTransfer: {
      upload: jest.fn(async ({ url, headers, file, fields, signal }) => {
        const body = JSON.stringify({ ...fields, file });
        const request = new Request(url, { method: 'POST', headers, body });
        const response = await server.fetch(request, { signal });
        return { status: response.status, body: await response.text() };
      }),
      saveDownload: jest.fn(async (response, name) => ({
        uri: `file:///downloads/${name}`,
        name,
        mimeType: response.headers.get('Content-Type'),
        sizeBytes: (await response.arrayBuffer()).byteLength,
      })),
      saveTextFile: jest.fn(async ({ text, fileName, mimeType }) => ({
        uri: `file:///downloads/${fileName}`,
        name: fileName,
        mimeType,
        sizeBytes: Buffer.byteLength(text),
      })),
      clearLocalFiles: jest.fn(async () => {}),
    },
    haptics: { play: jest.fn() },
    linking: {
      openUrl: jest.fn(async () => true),
      openInAppBrowser: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    network: { subscribe: networkEmitter.subscribe },
    notifications: {
      getPermission: jest.fn(async (): Promise<PermissionStatus> => 'undetermined'),
      requestPermission: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
      replaceScheduled: jest.fn(async (_notifications: readonly LocalNotification[]) => {}),
      clearAll: jest.fn(async () => {}),
      subscribeToTaps: tapEmitter.subscribe,
    },
    secureStorage: {
      getItem: jest.fn(async (key) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secureItems.set(key, value)),
      removeItem: jest.fn(async (key) => void secureItems.delete(key)),
    },
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    createUuid: createId,
    DateTimePicker: FakeDateTimePicker,
  };

  return {
    ...jest.mocked(adapters),
    secureItems,
    emitConnected: networkEmitter.emit,
    emitForeground: appStateEmitter.emit,
    emitNotificationTap: tapEmitter.emit,
  };
}

/** Choose a value with `fireEvent.changeText(screen.getByTestId('date-picker'), '2027-01-21')`. */
function FakeDateTimePicker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      testID={`${mode}-picker`}
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}

function createEmitter<TValue>() {
  const listeners = new Set<(value: TValue) => void>();
  return {
    subscribe(listener: (value: TValue) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value: TValue) => listeners.forEach((listener) => listener(value)),
  };
}
