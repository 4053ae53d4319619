import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { CenteredScreen } from '@/components/ui/CenteredScreen';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces the app after an error thrown during rendering. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <CenteredScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Algo salió mal"
        hint="No pudimos mostrar esta pantalla. Lo que ya guardaste está a salvo."
        action={{ label: 'Reintentar', icon: 'refresh', onPress: () => void retry() }}
      />
    </CenteredScreen>
  );
}
