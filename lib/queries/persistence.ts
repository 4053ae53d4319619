import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import Constants from 'expo-constants';

import { isRetryableError } from '@/lib/api/errors';
import type { Unsubscribe } from '@/lib/device/types';
import { useSession } from '@/lib/session/useSession';

export const CACHE_STORAGE_KEY = 'zaguan.query-cache';
/** The cache is one AsyncStorage row, and Android cannot read a row of about 2 MB. */
export const MAX_CACHE_BYTES = 1_000_000;
const MAX_AGE_MS = 30 * millisecondsInDay;

type DehydratedQuery = DehydratedState['queries'][number];

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: CACHE_STORAGE_KEY,
  serialize: serializeCache,
});

/** Loads the persisted cache, unless another user or another version of the app wrote it. */
export async function restoreQueryCache(queryClient: QueryClient): Promise<void> {
  try {
    await persistQueryClientRestore({
      queryClient,
      persister,
      buster: getCacheBuster(),
      maxAge: MAX_AGE_MS,
    });
  } catch (error) {
    console.warn('Discarded an unreadable query cache', error);
  }
}

/** Persists the cache on every change, and erases it when its user signs out. */
export function persistQueryCache(queryClient: QueryClient): Unsubscribe {
  const subscribeToCache = (): Unsubscribe =>
    persistQueryClientSubscribe({
      queryClient,
      persister,
      buster: getCacheBuster(),
      dehydrateOptions: {
        shouldDehydrateQuery: shouldPersistQuery,
        shouldDehydrateMutation: () => false,
      },
    });

  let unsubscribeFromCache = subscribeToCache();
  const unsubscribeFromSession = useSession.subscribe((state, previousState) => {
    if (state.user?.id === previousState.user?.id) {
      return;
    }
    // Clearing while subscribed also empties a throttled write that is still pending.
    queryClient.clear();
    void persister.removeClient();
    unsubscribeFromCache();
    unsubscribeFromCache = subscribeToCache();
  });

  return () => {
    unsubscribeFromCache();
    unsubscribeFromSession();
  };
}

/** Reply formats change only with a new version of the app, which thus starts with no cache. */
function getCacheBuster(): string {
  return `${Constants.expoConfig?.version}:${useSession.getState().user?.id}`;
}

/** Data survives a failed refetch, unless the server answered that it is gone or forbidden. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  return (
    meta?.isPersisted === true &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < MAX_AGE_MS &&
    (state.error === null || isRetryableError(state.error))
  );
}

/** Keeps the most recently updated queries that fit in `MAX_CACHE_BYTES`. */
function serializeCache(persistedClient: PersistedClient): string {
  const newestFirst = [...persistedClient.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: DehydratedQuery[] = [];
  let byteCount = 0;
  for (const query of newestFirst.map(toStoredQuery)) {
    byteCount += new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > MAX_CACHE_BYTES) {
      break;
    }
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

function toStoredQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}
