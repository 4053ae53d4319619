import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';

import { Button } from '../Button';
import { closeWithToast } from '../closeWithToast';
import { ConfirmDialog } from '../ConfirmDialog';

interface DeleteButtonProps {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  confirmLabel: string;
  successMessage: string;
  /** The state of the mutation that `onDelete` starts. */
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown; reset: () => void };
  onDelete: () => void;
}

/** Deletes the record that a FormSheet edits, after a confirmation, and then closes the sheet. */
export function DeleteButton({
  label,
  confirmTitle,
  confirmMessage,
  confirmLabel,
  successMessage,
  mutation,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { resetForm } = useFormikContext();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    mutation.reset();
    setIsConfirming(true);
  }

  function closeSheetIfDeleted(): void {
    if (!mutation.isSuccess) return;
    // Edits to a deleted record need no prompt before they are discarded.
    resetForm();
    closeWithToast(successMessage);
  }

  return (
    <>
      <Button
        variant="destructive"
        size="small"
        icon="trash-outline"
        label={label}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming && !mutation.isSuccess}
        isDestructive
        icon="trash-outline"
        title={confirmTitle}
        message={confirmMessage}
        confirmLabel={confirmLabel}
        isPending={mutation.isPending}
        error={mutation.error}
        onConfirm={onDelete}
        onCancel={() => setIsConfirming(false)}
        onDismiss={closeSheetIfDeleted}
      />
    </>
  );
}
