import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../types';

// NetInfo would poll a third-party address. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkAdapter = {
  // `isConnected` is `null` while the state is unknown.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
