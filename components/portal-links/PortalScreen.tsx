import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { CenteredScreen } from '@/components/ui/CenteredScreen';
import { closeScreen } from '@/components/ui/closeScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { showErrorToast } from '@/components/ui/toast';
import { getApiUrl } from '@/lib/api/client';
import { useDevice } from '@/lib/device/DeviceContext';

/** A portal link that the phone opened in the app. The page itself is the server's. */
export function PortalScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { linking } = useDevice();

  const openPortal = useCallback(() => {
    linking
      .openInAppBrowser(getApiUrl(`/portal/${encodeURIComponent(token)}`))
      .catch(showErrorToast);
  }, [linking, token]);

  useEffect(openPortal, [openPortal]);

  return (
    <CenteredScreen>
      <EmptyState
        icon="documents-outline"
        title="Tu crédito hipotecario"
        hint="Sube tus documentos y mira cómo va tu crédito. No necesitas una cuenta."
        action={{ label: 'Abrir mis documentos', icon: 'open-outline', onPress: openPortal }}
      >
        <Button variant="text" label="Cerrar" onPress={closeScreen} />
      </EmptyState>
    </CenteredScreen>
  );
}
