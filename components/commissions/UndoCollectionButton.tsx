import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { useUndoCollection } from '@/lib/queries/commissions';

export function UndoCollectionButton({ creditId }: { creditId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const undoCollection = useUndoCollection();
  const requireOnline = useRequireOnline();

  function openDialog(): void {
    undoCollection.reset();
    setIsConfirming(true);
  }

  function finishUndo(): void {
    setIsConfirming(false);
    showToast('La comisión vuelve a estar por cobrar');
  }

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        label="Deshacer cobro"
        onPress={requireOnline(openDialog)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="arrow-undo-outline"
        title="¿Deshacer el cobro?"
        message="La comisión volverá a estar por cobrar, y podrás cambiar su tasa y su reparto."
        confirmLabel="Deshacer cobro"
        isPending={undoCollection.isPending}
        error={undoCollection.error}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() =>
          undoCollection.mutate({ path: { credit_id: creditId } }, { onSuccess: finishUndo })
        }
      />
    </>
  );
}
