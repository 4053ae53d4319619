import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { CenteredScreen } from '@/components/ui/CenteredScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { getErrorCode } from '@/lib/api/errors';

import { useAndroidBackButton } from './useAndroidBackButton';

const EXPLANATIONS = {
  account_deactivated: {
    icon: 'person-remove-outline',
    tone: 'warning',
    title: 'Cuenta desactivada por tu agencia',
    hint: 'Para volver a entrar, pide al administrador de tu agencia que la reactive.',
  },
  no_agency: {
    icon: 'business-outline',
    tone: 'info',
    title: 'Tu cuenta te la da tu agencia',
    hint: 'Este correo no pertenece a ninguna agencia. Pide a tu administrador que te invite y activa tu cuenta con el código que recibas.',
  },
} as const;

type BlockedReason = keyof typeof EXPLANATIONS;

/** Returns the reason when `error` refuses a correct password because of the account's state. */
export function getBlockedReason(error: unknown): BlockedReason | null {
  const code = getErrorCode(error);
  return code === 'account_deactivated' || code === 'no_agency' ? code : null;
}

interface BlockedAccountScreenProps {
  reason: BlockedReason;
  email: string;
  onBack: () => void;
}

export function BlockedAccountScreen({
  reason,
  email,
  onBack,
}: BlockedAccountScreenProps): ReactElement {
  useAndroidBackButton(onBack);
  return (
    <CenteredScreen>
      <EmptyState {...EXPLANATIONS[reason]} action={{ label: 'Volver al inicio', onPress: onBack }}>
        {reason === 'no_agency' && (
          <Button
            variant="text"
            label="Ya tengo un código"
            onPress={() => router.push({ pathname: '/activate', params: { email } })}
          />
        )}
      </EmptyState>
    </CenteredScreen>
  );
}
