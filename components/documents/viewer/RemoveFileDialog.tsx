import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import { useRemoveFile } from '@/lib/queries/documents';

interface RemoveFileDialogProps {
  creditId: string;
  fileId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function RemoveFileDialog({
  creditId,
  fileId,
  isVisible,
  onClose,
}: RemoveFileDialogProps): ReactElement {
  const removeFile = useRemoveFile();

  function handleRemoval(): void {
    onClose();
    showToast('Archivo eliminado');
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      icon="trash-outline"
      title="¿Eliminar este archivo?"
      message="Se borra para siempre, con todas sus páginas."
      confirmLabel="Eliminar"
      isPending={removeFile.isPending}
      error={removeFile.error}
      onConfirm={() =>
        removeFile.mutate(
          { path: { credit_id: creditId, file_id: fileId } },
          { onSuccess: handleRemoval },
        )
      }
      onCancel={onClose}
      onDismiss={removeFile.reset}
    />
  );
}
