import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CenteredScreen } from '@/components/ui/CenteredScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSession } from '@/lib/session/useSession';

export function NotFoundScreen(): ReactElement {
  const isSignedIn = useSession((session) => session.user !== null);
  return (
    <CenteredScreen>
      <EmptyState
        icon="compass-outline"
        tone="neutral"
        title="No encontramos esta pantalla"
        hint="Puede que la liga esté incompleta o que ya no exista."
        action={{
          label: 'Ir al inicio',
          onPress: () => router.replace(isSignedIn ? '/' : '/sign-in'),
        }}
      />
    </CenteredScreen>
  );
}
