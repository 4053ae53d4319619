import { create } from 'zustand';

interface ConnectivityState {
  isDeviceConnected: boolean;
  /** Whether the latest request got a response from the API. */
  isServerReachable: boolean;
}

export const useConnectivity = create<ConnectivityState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

function selectIsOnline(state: ConnectivityState): boolean {
  return state.isDeviceConnected && state.isServerReachable;
}

/** False when the phone has no network, and also when the server is unreachable. */
export function useIsOnline(): boolean {
  return useConnectivity(selectIsOnline);
}
