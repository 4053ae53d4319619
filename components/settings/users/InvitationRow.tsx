import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { ROLE_LABELS } from '@/constants/labels';
import type { InvitationResponse } from '@/lib/api/generated';
import { formatRelativeDay } from '@/lib/domain/dates';
import { joinCaption } from '@/lib/domain/text';
import { useCancelInvitation, useResendInvitation } from '@/lib/queries/users';

export function InvitationRow({ invitation }: { invitation: InvitationResponse }): ReactElement {
  const requireOnline = useRequireOnline();
  const resendInvitation = useResendInvitation();
  const cancelInvitation = useCancelInvitation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, email, role, expiresAt, isExpired } = invitation;
  const request = { path: { invitation_id: invitation.id } };

  return (
    <>
      <ListRow
        leading={<IconTile icon="mail-outline" tone={isExpired ? 'danger' : 'warning'} />}
        title={name}
        caption={joinCaption(
          ROLE_LABELS[role],
          `${isExpired ? 'venció' : 'vence'} ${formatRelativeDay(expiresAt)}`,
        )}
        trailing={isExpired ? <Badge label="Vencida" tone="danger" /> : undefined}
        disabled={resendInvitation.isPending || cancelInvitation.isPending}
        onPress={requireOnline(() => setIsSheetOpen(true))}
      />
      <ActionSheet
        title={name}
        subtitle={email}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            label: 'Reenviar invitación',
            caption: 'Recibe un código nuevo y el anterior deja de servir',
            icon: 'paper-plane-outline',
            onPress: () =>
              resendInvitation
                .mutateAsync(request)
                .then(() => showToast(`Invitación reenviada a ${email}`), showErrorToast),
          },
          {
            label: 'Cancelar invitación',
            caption: 'Su código deja de servir',
            icon: 'close-circle-outline',
            tone: 'danger',
            onPress: () =>
              cancelInvitation
                .mutateAsync(request)
                .then(() => showToast('Invitación cancelada'), showErrorToast),
          },
        ]}
      />
    </>
  );
}
