import { useDevice } from '@/lib/device/DeviceContext';

import { showToast } from './toast';

/** Returns a function that hands a URL to another app, and says so when no app takes it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { linking } = useDevice();
  return async (url) => {
    if (!(await linking.openUrl(url))) {
      showToast('No hay una app en este teléfono para abrirlo.', { tone: 'danger' });
    }
  };
}
