import type { ReactElement } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useReopenRequirement } from '@/lib/queries/documents';

import { getRequirementPath, type RequirementScope } from '../requirementScope';

interface ReopenDialogProps extends RequirementScope {
  isVisible: boolean;
  onClose: () => void;
}

export function ReopenDialog({ isVisible, onClose, ...scope }: ReopenDialogProps): ReactElement {
  const reopen = useReopenRequirement();
  return (
    <ConfirmDialog
      isVisible={isVisible && !reopen.isSuccess}
      icon="refresh"
      title={`¿Pedir de nuevo «${scope.requirement.label}»?`}
      message="Tu cliente lo verá como pendiente en su liga. Los archivos actuales se conservan, pero salen del expediente."
      confirmLabel="Pedir de nuevo"
      isPending={reopen.isPending}
      error={reopen.error}
      onConfirm={() => reopen.mutate({ path: getRequirementPath(scope) })}
      onCancel={onClose}
      onDismiss={() => (reopen.isSuccess ? closeWithToast('Se pidió de nuevo') : reopen.reset())}
    />
  );
}
