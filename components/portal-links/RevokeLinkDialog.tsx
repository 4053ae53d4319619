import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import { getFirstName } from '@/lib/domain/text';
import { useRevokePortalLink } from '@/lib/queries/portalLinks';

import type { LinkOverlayProps } from './ReplaceLinkDialog';

export function RevokeLinkDialog({ credit, isVisible, onClose }: LinkOverlayProps): ReactElement {
  const revokeLink = useRevokePortalLink();

  function handleSuccess(): void {
    onClose();
    showToast('Liga revocada');
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      icon="unlink-outline"
      title="¿Revocar la liga?"
      message={`${getFirstName(credit.clientName)} ya no podrá abrirla ni subir documentos hasta que le envíes otra.`}
      confirmLabel="Revocar"
      isPending={revokeLink.isPending}
      error={revokeLink.error}
      onConfirm={() =>
        revokeLink.mutate({ path: { credit_id: credit.id } }, { onSuccess: handleSuccess })
      }
      onCancel={onClose}
      onDismiss={revokeLink.reset}
    />
  );
}
