import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { showErrorToast, showUndoToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { ClientDetail } from '@/lib/api/generated';
import { useArchiveClient, useRestoreClient } from '@/lib/queries/clients';
import { useIsAdmin } from '@/lib/session/useSession';

import { DeleteClientDialog } from './DeleteClientDialog';

/** The header buttons of a client: edit, and a menu to reassign, archive or delete. */
export function ClientMenu({ client }: { client: ClientDetail }): ReactElement {
  const isAdmin = useIsAdmin();
  const requireOnline = useRequireOnline();
  const archiveMutation = useArchiveClient();
  const restoreMutation = useRestoreClient();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function archiveClient(): void {
    const request = { path: { client_id: client.id } };
    const undoArchive = (): void => void restoreMutation.mutateAsync(request).catch(showErrorToast);
    archiveMutation
      .mutateAsync(request)
      .then(() => showUndoToast('Cliente archivado', undoArchive), showErrorToast);
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label="Editar cliente"
        onPress={requireOnline(() => router.push(`/sheets/client-form?clientId=${client.id}`))}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="Más opciones"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title={client.fullName}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          isAdmin && {
            label: 'Reasignar cliente',
            caption: `Hoy lo lleva ${client.ownerName}`,
            icon: 'swap-horizontal-outline',
            tone: 'info',
            onPress: requireOnline(() =>
              router.push(`/sheets/reassign-client?clientId=${client.id}`),
            ),
          },
          client.archivedAt === null && {
            label: 'Archivar cliente',
            caption: client.canArchive
              ? 'Sale de tu lista y conserva su historial'
              : 'No se puede: tiene una solicitud en proceso',
            icon: 'archive-outline',
            tone: 'neutral',
            disabled: !client.canArchive,
            onPress: requireOnline(archiveClient),
          },
          {
            label: 'Eliminar cliente',
            caption: client.canDelete ? undefined : 'No se puede: tiene un crédito firmado',
            icon: 'trash-outline',
            tone: 'danger',
            disabled: !client.canDelete,
            onPress: requireOnline(() => setIsDeleting(true)),
          },
        ]}
      />
      <DeleteClientDialog
        client={client}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
      />
    </>
  );
}
