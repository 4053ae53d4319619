import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { isPast } from 'date-fns/isPast';
import { z } from 'zod';

import { zGetProfileResponse } from '@/lib/api/generated/zod.gen';
import type { DeviceAdapters } from '@/lib/device/types';

import { eraseSessionSecrets } from './sessionSecrets';
import { SIGNED_OUT_STATE, useSession, type SessionUser } from './useSession';

const SESSION_LIFETIME_DAYS = 30;
const SESSION_KEY = 'session';
// iOS keeps secure storage after an uninstall and AsyncStorage does not, so a session without
// this marker belongs to a previous installation.
const INSTALLATION_MARKER_KEY = 'zaguan.installed';

const storedSessionSchema = z.object({
  token: z.string(),
  user: zGetProfileResponse,
  expiresAt: z.iso.datetime({ offset: true }),
});

type StoredSession = z.infer<typeof storedSessionSchema>;

/** Loads the stored session at launch, or erases what an unusable one left behind. */
export async function restoreSession(device: DeviceAdapters): Promise<void> {
  const session = await readStoredSession(device).catch((error: unknown) => {
    console.warn('Failed to read the stored session', error);
    return null;
  });
  if (session === null || isPast(session.expiresAt)) {
    await endSession(device, { hasExpired: session !== null });
  } else {
    useSession.setState(session);
  }
}

export async function startSession(
  device: DeviceAdapters,
  { token, user }: { token: string; user: SessionUser },
): Promise<void> {
  const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS).toISOString();
  await writeStoredSession(device, { token, user, expiresAt });
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  useSession.setState({ token, user, expiresAt, hasExpired: false });
}

export async function updateSessionUser(device: DeviceAdapters, user: SessionUser): Promise<void> {
  const { token, user: currentUser, expiresAt } = useSession.getState();
  if (token !== null && expiresAt !== null && currentUser?.id === user.id) {
    useSession.setState({ user });
    await writeStoredSession(device, { token, user, expiresAt });
  }
}

/** Enforces the expiry while the server cannot, because the phone is offline. */
export async function endSessionIfExpired(device: DeviceAdapters): Promise<void> {
  const { expiresAt } = useSession.getState();
  if (expiresAt !== null && isPast(expiresAt)) {
    await endSession(device, { hasExpired: true });
  }
}

/** Signs out locally. The query cache erases itself when the session's user changes. */
export async function endSession(
  device: DeviceAdapters,
  { hasExpired = false } = {},
): Promise<void> {
  useSession.setState({ ...SIGNED_OUT_STATE, hasExpired });
  const results = await Promise.allSettled([
    device.secureStorage.removeItem(SESSION_KEY),
    eraseSessionSecrets(device.secureStorage),
    device.fileTransfer.clearLocalFiles(),
    device.notifications.clearAll(),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') {
      console.warn('Failed to erase session data; the next launch retries', result.reason);
    }
  }
}

async function readStoredSession(device: DeviceAdapters): Promise<StoredSession | null> {
  const [installationMarker, serializedSession] = await Promise.all([
    AsyncStorage.getItem(INSTALLATION_MARKER_KEY),
    device.secureStorage.getItem(SESSION_KEY),
  ]);
  if (installationMarker === null || serializedSession === null) {
    return null;
  }
  return storedSessionSchema.parse(JSON.parse(serializedSession));
}

function writeStoredSession(device: DeviceAdapters, session: StoredSession): Promise<void> {
  return device.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}
