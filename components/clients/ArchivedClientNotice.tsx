import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { useRestoreClient } from '@/lib/queries/clients';

export function ArchivedClientNotice({ clientId }: { clientId: string }): ReactElement {
  const requireOnline = useRequireOnline();
  const { mutateAsync } = useRestoreClient();
  const restoreClient = requireOnline(() =>
    mutateAsync({ path: { client_id: clientId } }).then(
      () => showToast('Cliente restaurado'),
      showErrorToast,
    ),
  );

  return (
    <Notice
      icon="archive-outline"
      title="Archivado"
      message="No aparece en tu lista. Sus créditos firmados siguen contando en Números."
      action={{ label: 'Restaurar', onPress: restoreClient }}
    />
  );
}
