import { configureApiClient, type ApiClientOptions } from '@/lib/api/client';
import type { DeviceAdapters } from '@/lib/device/types';

import { endSession } from './lifecycle';
import { useConnectivity } from './useIsOnline';
import { useSession } from './useSession';

export type ApiTransport = Pick<ApiClientOptions, 'baseUrl' | 'fetch'>;

/** Ties the API client to the session and connectivity stores. */
export function connectApiClient(device: DeviceAdapters, transport: ApiTransport): void {
  configureApiClient({
    ...transport,
    getToken: () => useSession.getState().token,
    onUnauthorized: () => void endSession(device, { hasExpired: true }),
    onReachabilityChange: (isServerReachable) => useConnectivity.setState({ isServerReachable }),
  });
}
