import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';
import { connectApiClient, type ApiTransport } from '@/lib/session/connectApiClient';
import { restoreSession } from '@/lib/session/lifecycle';

import { createQueryClient } from './createQueryClient';
import { persistQueryCache, restoreQueryCache } from './persistence';
import { useSessionUserSync } from './session';
import { useAutomaticRefresh } from './useAutomaticRefresh';

interface DataProviderProps extends ApiTransport {
  children: ReactNode;
}

/** Renders `children` once the session and its cache are restored, so they paint with data. */
export function DataProvider({ baseUrl, fetch, children }: DataProviderProps): ReactNode {
  const device = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    connectApiClient(device, { baseUrl, fetch });
    void restoreSession(device)
      .then(() => restoreQueryCache(queryClient))
      .then(() => setIsRestored(true));
  }, [device, baseUrl, fetch, queryClient]);

  useEffect(
    () => (isRestored ? persistQueryCache(queryClient) : undefined),
    [isRestored, queryClient],
  );

  if (!isRestored) {
    return null;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <ServerSync />
      {children}
    </QueryClientProvider>
  );
}

function ServerSync(): null {
  useAutomaticRefresh();
  useSessionUserSync();
  return null;
}
