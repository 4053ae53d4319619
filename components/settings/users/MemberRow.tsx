import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { ROLE_LABELS, ROLE_TONES } from '@/constants/labels';
import type { Role, TeamMemberResponse } from '@/lib/api/generated';
import { formatCount, getFirstName, joinCaption } from '@/lib/domain/text';
import { useChangeUserRole, useReactivateUser } from '@/lib/queries/users';
import { useCurrentUser } from '@/lib/session/useSession';

import { ROLE_DESCRIPTIONS } from './roleDescriptions';

interface MemberRowProps {
  member: TeamMemberResponse;
  isLastAdmin: boolean;
}

export function MemberRow({ member, isLastAdmin }: MemberRowProps): ReactElement {
  const isCurrentUser = useCurrentUser().id === member.id;
  const requireOnline = useRequireOnline();
  const changeRole = useChangeUserRole();
  const reactivateUser = useReactivateUser();
  const [openOverlay, setOpenOverlay] = useState<'actions' | 'role' | null>(null);
  const path = { user_id: member.id };
  const firstName = getFirstName(member.name);
  // While the dialog closes, `member` may already have the role that was requested.
  const newRole: Role =
    changeRole.variables?.body.role ?? (member.role === 'admin' ? 'broker' : 'admin');
  const newRoleLabel = ROLE_LABELS[newRole].toLowerCase();

  function openActions(): void {
    changeRole.reset();
    setOpenOverlay('actions');
  }

  function confirmRoleChange(): void {
    changeRole.mutate({ path, body: { role: newRole } }, { onSuccess: finishRoleChange });
  }

  function finishRoleChange(): void {
    setOpenOverlay(null);
    showToast(`${isCurrentUser ? 'Ya tienes' : `${firstName} ya tiene`} el rol de ${newRoleLabel}`);
  }

  // The row moves to another section, which unmounts it, so the callbacks of `mutate` may not run.
  function reactivateMember(): void {
    reactivateUser
      .mutateAsync({ path })
      .then(() => showToast(`${firstName} ya puede entrar de nuevo`), showErrorToast);
  }

  const actions: SheetAction[] = member.active
    ? [
        {
          label: `Cambiar a ${newRoleLabel}`,
          caption: isLastAdmin ? 'Primero nombra a otro administrador' : undefined,
          icon: 'swap-horizontal',
          tone: 'info',
          disabled: isLastAdmin,
          onPress: () => setOpenOverlay('role'),
        },
        {
          label: 'Desactivar',
          caption: isCurrentUser
            ? 'Solo otro administrador puede desactivarte'
            : 'Pierde el acceso y libera su lugar',
          icon: 'person-remove-outline',
          tone: 'danger',
          disabled: isCurrentUser,
          onPress: () =>
            router.push({ pathname: '/sheets/deactivate-user', params: { userId: member.id } }),
        },
      ]
    : [
        {
          label: 'Reactivar',
          caption: 'Vuelve a ocupar un lugar de tu plan',
          icon: 'person-add-outline',
          onPress: requireOnline(reactivateMember),
        },
      ];

  return (
    <>
      <ListRow
        leading={
          <Avatar name={member.name} tone={member.active ? ROLE_TONES[member.role] : 'neutral'} />
        }
        title={isCurrentUser ? `${member.name} (tú)` : member.name}
        caption={joinCaption(
          ROLE_LABELS[member.role],
          member.active && formatCount(member.clientCount, 'cliente'),
        )}
        disabled={reactivateUser.isPending}
        onPress={openActions}
      />
      <ActionSheet
        title={member.name}
        subtitle={member.email}
        actions={actions}
        isVisible={openOverlay === 'actions'}
        onClose={() => setOpenOverlay(null)}
      />
      <ConfirmDialog
        isVisible={openOverlay === 'role'}
        icon="swap-horizontal"
        title={`¿Cambiar ${isCurrentUser ? 'tu rol' : `el rol de ${firstName}`} a ${newRoleLabel}?`}
        message={ROLE_DESCRIPTIONS[newRole]}
        confirmLabel="Cambiar rol"
        isPending={changeRole.isPending}
        error={changeRole.error}
        onConfirm={confirmRoleChange}
        onCancel={() => setOpenOverlay(null)}
      />
    </>
  );
}
