import { AppState } from 'react-native';

import type { AppStateAdapter } from '../types';

export const appState: AppStateAdapter = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` under system overlays and on the way to and from the background.
      const isForeground = status === 'inactive' ? wasForeground : status === 'active';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
