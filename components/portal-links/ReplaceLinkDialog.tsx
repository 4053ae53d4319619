import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { CreditDetail } from '@/lib/api/generated';
import { getFirstName } from '@/lib/domain/text';
import { useReplacePortalLink } from '@/lib/queries/portalLinks';

import { useLinkDelivery } from './useLinkDelivery';

export interface LinkOverlayProps {
  credit: CreditDetail;
  isVisible: boolean;
  onClose: () => void;
}

export function ReplaceLinkDialog({ credit, isVisible, onClose }: LinkOverlayProps): ReactElement {
  const replaceLink = useReplacePortalLink(credit.id);
  const { shareLink } = useLinkDelivery(credit);

  function shareNewLink(): void {
    if (replaceLink.data !== undefined) shareLink(replaceLink.data);
    replaceLink.reset();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="refresh-outline"
      title="¿Generar una nueva liga?"
      message={`La liga que tiene ${getFirstName(credit.clientName)} dejará de funcionar. Sus documentos se conservan.`}
      confirmLabel="Generar y enviar"
      isPending={replaceLink.isPending}
      error={replaceLink.error}
      onConfirm={() => replaceLink.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
      onDismiss={shareNewLink}
    />
  );
}
