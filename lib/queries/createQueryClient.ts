import { MutationCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // One write shows up on many screens, and a failed one may mean that the data had changed.
    // Invalidating everything refetches only the mounted queries and leaves no figure stale.
    mutationCache: new MutationCache({
      onSettled: (_data, _error, _variables, _context, mutation) => {
        if (!mutation.meta?.isReadOnly) {
          void queryClient.invalidateQueries();
        }
      },
    }),
    defaultOptions: {
      queries: {
        // Offline, a request fails with a message; the default mode would pause it indefinitely.
        networkMode: 'always',
        // The persisted copy is bounded when it is written. A 30-day timer would overflow.
        gcTime: Infinity,
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

/** Only a 5xx is retried here. A failed connection is retried when the server is reachable again. */
function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  return failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.status >= 500;
}
