import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice } from '@/__tests__/support/fakeDevice';
import { BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { createInMemoryServer } from '@/__tests__/support/inMemoryServer';
import {
  endSession,
  restoreSession,
  startSession,
  updateSessionUser,
} from '@/lib/session/lifecycle';
import { readSessionSecret, saveSessionSecret } from '@/lib/session/sessionSecrets';
import { SIGNED_OUT_STATE, useSession } from '@/lib/session/useSession';

async function signIn() {
  const device = createFakeDevice(createInMemoryServer());
  await startSession(device, { token: 'token', user: BROKER });
  await saveSessionSecret(device.secureStorage, 'first-link', 'https://zaguan.test/portal/1');
  await saveSessionSecret(device.secureStorage, 'second-link', 'https://zaguan.test/portal/2');
  return device;
}

async function relaunchApp(device) {
  useSession.setState(SIGNED_OUT_STATE);
  await restoreSession(device);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-01T12:00:00Z') }));

it('restores the session and its secrets at launch', async () => {
  const device = await signIn();

  await relaunchApp(device);

  expect(useSession.getState()).toMatchObject({ token: 'token', user: BROKER });
  expect(await readSessionSecret(device.secureStorage, 'first-link')).toBe(
    'https://zaguan.test/portal/1',
  );
});

it.each([
  ['2027-01-31T11:59:00Z', 'token'],
  ['2027-01-31T12:01:00Z', null],
])('expires the session after 30 days: at %s the token is %s', async (now, expectedToken) => {
  const device = await signIn();
  jest.setSystemTime(new Date(now));

  await relaunchApp(device);

  expect(useSession.getState().token).toBe(expectedToken);
});

it('erases what secure storage kept across a reinstall', async () => {
  const device = await signIn();
  await AsyncStorage.clear();

  await relaunchApp(device);

  expect(useSession.getState().user).toBeNull();
  expect(device.secureItems.size).toBe(0);
});

it('starts signed out when the stored session is unreadable', async () => {
  const device = await signIn();
  device.secureItems.set('session', '{"token":');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await relaunchApp(device);

  expect(useSession.getState().user).toBeNull();
});

it('erases secrets, files and reminders at sign-out', async () => {
  const device = await signIn();

  await endSession(device);

  expect(device.secureItems.size).toBe(0);
  expect(device.fileTransfer.clearLocalFiles).toHaveBeenCalled();
  expect(device.notifications.clearAll).toHaveBeenCalled();
});

it('ignores a profile that arrives after sign-out', async () => {
  const device = await signIn();
  await endSession(device);

  await updateSessionUser(device, BROKER);

  expect(useSession.getState().user).toBeNull();
});

it('records that a stored session expired', async () => {
  const device = await signIn();
  jest.setSystemTime(new Date('2027-03-01T12:00:00Z'));

  await relaunchApp(device);

  expect(useSession.getState().hasExpired).toBe(true);
});

it('records no expiry for a sign-out', async () => {
  await endSession(await signIn());

  expect(useSession.getState().hasExpired).toBe(false);
});
