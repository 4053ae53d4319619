import { type ReactElement, useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CenteredScreen } from '@/components/ui/CenteredScreen';
import { useDevice } from '@/lib/device/DeviceContext';
import { useSignOut } from '@/lib/queries/session';
import { setAuthenticated } from '@/lib/session/lockStore';

import { BrandHeader } from './BrandHeader';

export function LockScreen(): ReactElement {
  const { biometrics } = useDevice();
  const signOut = useSignOut();

  const requestUnlock = useCallback(async (): Promise<void> => {
    if (await biometrics.authenticate('Desbloquea Zaguán')) setAuthenticated(true);
  }, [biometrics]);

  useEffect(() => {
    Keyboard.dismiss();
    void requestUnlock();
  }, [requestUnlock]);

  return (
    <CenteredScreen>
      <BrandHeader title="Zaguán está bloqueado" caption="Usa tu rostro o tu huella para seguir." />
      <Button icon="finger-print" label="Desbloquear" onPress={requestUnlock} />
      <Button
        variant="text"
        label="Cerrar sesión y usar mi contraseña"
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
    </CenteredScreen>
  );
}
