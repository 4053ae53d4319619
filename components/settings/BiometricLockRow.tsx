import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/toast';
import { useDevice } from '@/lib/device/DeviceContext';
import { setAuthenticated, setLockEnabled, useIsLockEnabled } from '@/lib/session/lockStore';
import { useCurrentUser } from '@/lib/session/useSession';

export function BiometricLockRow(): ReactElement {
  const { biometrics } = useDevice();
  const userId = useCurrentUser().id;
  const isEnabled = useIsLockEnabled(userId);

  async function enableLock(): Promise<void> {
    if (!(await biometrics.isAvailable())) {
      showToast('Primero registra tu rostro o tu huella en los ajustes del teléfono.', {
        tone: 'info',
      });
    } else if (await biometrics.authenticate('Activa el bloqueo de Zaguán')) {
      setAuthenticated(true);
      setLockEnabled(userId, true);
    }
  }

  return (
    <SwitchRow
      leading={<IconTile icon="finger-print" />}
      title="Bloqueo con rostro o huella"
      caption="Al abrir la app y tras un minuto fuera"
      value={isEnabled}
      onValueChange={(value) => (value ? void enableLock() : setLockEnabled(userId, false))}
    />
  );
}
