import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import type { ClientDetail } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/DeviceContext';
import { getShortName } from '@/lib/domain/text';
import { useDeleteClient } from '@/lib/queries/clients';

interface DeleteClientDialogProps {
  client: ClientDetail;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteClientDialog({
  client,
  isVisible,
  onClose,
}: DeleteClientDialogProps): ReactElement {
  const { haptics } = useDevice();
  const deleteClient = useDeleteClient();

  function handleDeletion(): void {
    haptics.play('success');
    onClose();
    // Going back one screen could land on one of the deleted client's credits.
    router.dismissTo('/clients');
    showToast('Cliente eliminado');
  }

  function cancelDeletion(): void {
    deleteClient.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      icon="trash-outline"
      title={`¿Eliminar a ${getShortName(client.fullName)}?`}
      message="Sus solicitudes y documentos dejan de aparecer, sus ligas dejan de funcionar y sus sesiones se cancelan. No se puede deshacer."
      confirmLabel="Eliminar"
      isPending={deleteClient.isPending}
      error={deleteClient.error}
      onConfirm={() =>
        deleteClient.mutate({ path: { client_id: client.id } }, { onSuccess: handleDeletion })
      }
      onCancel={cancelDeletion}
    />
  );
}
