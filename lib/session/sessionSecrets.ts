import type { SecureStorageAdapter } from '@/lib/device/types';

// Secure storage cannot list its keys and limits the size of a value, so the keys are recorded
// one per entry, under consecutive indexes.
const KEY_COUNT_KEY = 'secret-key-count';
const buildIndexKey = (index: number): string => `secret-key.${index}`;
const buildValueKey = (key: string): string => `secret.${key}`;

export function readSessionSecret(
  secureStorage: SecureStorageAdapter,
  key: string,
): Promise<string | null> {
  return secureStorage.getItem(buildValueKey(key));
}

/** Keeps `value` in secure storage until the session ends. */
export async function saveSessionSecret(
  secureStorage: SecureStorageAdapter,
  key: string,
  value: string,
): Promise<void> {
  if ((await readSessionSecret(secureStorage, key)) === null) {
    const keyCount = await readKeyCount(secureStorage);
    await secureStorage.setItem(buildIndexKey(keyCount), key);
    await secureStorage.setItem(KEY_COUNT_KEY, String(keyCount + 1));
  }
  await secureStorage.setItem(buildValueKey(key), value);
}

export async function eraseSessionSecrets(secureStorage: SecureStorageAdapter): Promise<void> {
  const keyCount = await readKeyCount(secureStorage);
  for (let index = 0; index < keyCount; index += 1) {
    const key = await secureStorage.getItem(buildIndexKey(index));
    if (key !== null) {
      await secureStorage.removeItem(buildValueKey(key));
      await secureStorage.removeItem(buildIndexKey(index));
    }
  }
  await secureStorage.removeItem(KEY_COUNT_KEY);
}

async function readKeyCount(secureStorage: SecureStorageAdapter): Promise<number> {
  return Number((await secureStorage.getItem(KEY_COUNT_KEY)) ?? 0);
}
