import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { ApiError, ConnectionError } from '@/lib/api/errors';
import { createQueryClient } from '@/lib/queries/createQueryClient';
import { PERSISTED } from '@/lib/queries/meta';
import {
  CACHE_STORAGE_KEY,
  MAX_CACHE_BYTES,
  persistQueryCache,
  restoreQueryCache,
} from '@/lib/queries/persistence';
import { SIGNED_OUT_STATE, useSession } from '@/lib/session/useSession';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.useFakeTimers();

let queryClient = createQueryClient();
let stopPersisting = () => {};

function loadQuery(name, queryFn, meta = PERSISTED) {
  return queryClient.prefetchQuery({ queryKey: [name], queryFn, meta });
}

async function readStoredCache() {
  await jest.advanceTimersByTimeAsync(5_000);
  return (await AsyncStorage.getItem(CACHE_STORAGE_KEY)) ?? '';
}

async function closeApp() {
  await readStoredCache();
  stopPersisting();
}

async function restoreQuery(name) {
  const restoredClient = createQueryClient();
  await restoreQueryCache(restoredClient);
  return restoredClient.getQueryData([name]);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  useSession.setState({ token: 'token', user: BROKER });
  queryClient = createQueryClient();
  stopPersisting = persistQueryCache(queryClient);
});

afterEach(closeApp);

it('restores an allow-listed query', async () => {
  await loadQuery('clients', () => 'Ángela');
  await closeApp();

  expect(await restoreQuery('clients')).toBe('Ángela');
});

it('stores no other query', async () => {
  await loadQuery('preview', () => 'Ángela', { isPersisted: false });

  expect(await readStoredCache()).not.toContain('Ángela');
});

it('stores no mutation', async () => {
  const mutation = queryClient
    .getMutationCache()
    .build(queryClient, { mutationFn: () => new Promise(() => {}) });
  void mutation.execute({ password: 'secret-password' });

  expect(await readStoredCache()).not.toContain('secret-password');
});

it('stores the first page only', async () => {
  await loadQuery('clients', () => ({ pages: ['first', 'second'], pageParams: [{}, 'cursor'] }));
  await closeApp();

  expect(await restoreQuery('clients')).toEqual({ pages: ['first'], pageParams: [{}] });
});

it('keeps data after a refetch fails to connect', async () => {
  await loadQuery('clients', () => 'Ángela');
  await loadQuery('clients', () => Promise.reject(new ConnectionError(false)));
  await closeApp();

  expect(await restoreQuery('clients')).toBe('Ángela');
});

it('drops data that the server reports as gone', async () => {
  await loadQuery('client', () => 'Ángela');
  await loadQuery('client', () => Promise.reject(new ApiError(404, null)));

  expect(await readStoredCache()).not.toContain('Ángela');
});

it('drops the oldest data past the size limit', async () => {
  const largeValue = 'ñ'.repeat(MAX_CACHE_BYTES * 0.3);
  await loadQuery('older', () => largeValue);
  jest.advanceTimersByTime(1);
  await loadQuery('newer', () => largeValue);
  await closeApp();

  expect(await restoreQuery('older')).toBeUndefined();
  expect(await restoreQuery('newer')).toBe(largeValue);
});

it("does not restore another user's cache", async () => {
  await loadQuery('clients', () => 'Ángela');
  await closeApp();
  useSession.setState({ user: ADMIN });

  expect(await restoreQuery('clients')).toBeUndefined();
});

it("does not restore another app version's cache", async () => {
  await loadQuery('clients', () => 'Ángela');
  await closeApp();
  jest.replaceProperty(Constants.expoConfig!, 'version', '2.0.0');

  expect(await restoreQuery('clients')).toBeUndefined();
});

it('erases the cache at sign-out, a pending write included', async () => {
  await loadQuery('clients', () => 'Ángela');

  useSession.setState(SIGNED_OUT_STATE);

  expect(queryClient.getQueryData(['clients'])).toBeUndefined();
  expect(await readStoredCache()).not.toContain('Ángela');
});
