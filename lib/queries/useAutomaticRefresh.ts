import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchFromApi, getApiUrl } from '@/lib/api/client';
import { useDevice } from '@/lib/device/DeviceContext';
import { endSessionIfExpired } from '@/lib/session/lifecycle';
import { useConnectivity, useIsOnline } from '@/lib/session/useIsOnline';

export const HEALTH_PROBE_INTERVAL_MS = 4_000;

/** Tracks connectivity, and refetches the mounted queries on reconnect and on foreground. */
export function useAutomaticRefresh(): void {
  const device = useDevice();
  const isOnline = useIsOnline();
  const shouldProbeServer = useConnectivity(
    (state) => state.isDeviceConnected && !state.isServerReachable,
  );

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(
    () =>
      device.network.subscribe((isDeviceConnected) => {
        if (isDeviceConnected !== useConnectivity.getState().isDeviceConnected) {
          // Failures on the previous network say nothing about the new one.
          useConnectivity.setState({ isDeviceConnected, isServerReachable: true });
        }
      }),
    [device],
  );

  useEffect(
    () =>
      device.appState.subscribe((isForeground) => {
        void endSessionIfExpired(device);
        focusManager.setFocused(isForeground);
      }),
    [device],
  );

  useEffect(() => {
    if (!shouldProbeServer) {
      return;
    }
    const intervalId = setInterval(probeServer, HEALTH_PROBE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [shouldProbeServer]);
}

/** The API client records the outcome of every request in the connectivity store. */
function probeServer(): void {
  if (focusManager.isFocused()) {
    const request = new Request(getApiUrl('/health'));
    void Promise.allSettled([fetchFromApi(request, { timeoutMs: HEALTH_PROBE_INTERVAL_MS })]);
  }
}
