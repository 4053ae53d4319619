import { useIsOnline } from '@/lib/session/useIsOnline';

import { showToast } from './toast';

type RequireOnline = <Args extends unknown[]>(
  action: (...args: Args) => unknown,
) => (...args: Args) => void;

/** Returns a wrapper for handlers that write. Offline, a wrapped handler only shows a message. */
export function useRequireOnline(): RequireOnline {
  const isOnline = useIsOnline();
  return (action) =>
    (...args) => {
      if (isOnline) {
        action(...args);
      } else {
        showToast('Necesitas conexión para hacer esto.', { tone: 'info' });
      }
    };
}
