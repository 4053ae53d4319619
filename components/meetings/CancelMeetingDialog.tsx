import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCancelMeeting } from '@/lib/queries/meetings';

interface CancelMeetingDialogProps {
  meetingId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function CancelMeetingDialog({
  meetingId,
  isVisible,
  onClose,
}: CancelMeetingDialogProps): ReactElement {
  const { mutate, reset, isPending, error } = useCancelMeeting();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      icon="videocam-off-outline"
      title="¿Cancelar la sesión?"
      message="La liga dejará de funcionar. Si agregaste la sesión a tu calendario, bórrala también ahí."
      confirmLabel="Sí, cancelarla"
      cancelLabel="Conservarla"
      isPending={isPending}
      error={error}
      onConfirm={() => mutate({ path: { meeting_id: meetingId } }, { onSuccess: onClose })}
      onCancel={onClose}
      onDismiss={reset}
    />
  );
}
