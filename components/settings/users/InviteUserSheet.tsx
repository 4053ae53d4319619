import type { ReactElement } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { EmailField } from '@/components/ui/form/EmailField';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { Notice } from '@/components/ui/Notice';
import { createOptions } from '@/components/ui/option';
import { ROLE_LABELS, ROLES } from '@/constants/labels';
import { invitationSchema } from '@/lib/domain/agencyForms';
import { useInviteUser, useTeam } from '@/lib/queries/users';

import { ROLE_DESCRIPTIONS } from './roleDescriptions';

const ROLE_OPTIONS = createOptions(ROLES, ROLE_LABELS);

export function InviteUserSheet(): ReactElement {
  const team = useTeam().data;
  const inviteUser = useInviteUser();
  const form = useForm({
    schema: invitationSchema,
    initialValues: { name: '', email: '', role: 'broker' },
    onSubmit: (body) => inviteUser.mutateAsync({ body }),
    onSuccess: (invitation) => closeWithToast(`Invitación enviada a ${invitation.email}`),
  });
  const isPlanFull = team !== undefined && team.usedSeatCount >= team.seatLimit;

  return (
    <FormSheet
      form={form}
      title="Invitar usuario"
      subtitle="Recibirá un código por correo"
      submitLabel="Enviar invitación"
    >
      {isPlanFull && !inviteUser.isSuccess && (
        <Notice
          tone="warning"
          title="No quedan lugares libres"
          message="Para invitar a alguien más, desactiva a un usuario, cancela una invitación o amplía tu plan."
        />
      )}
      <TextField
        name="name"
        label="Nombre"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!isPlanFull}
      />
      <EmailField name="email" label="Correo" autoComplete="off" />
      <ChipsField
        name="role"
        label="Rol"
        options={ROLE_OPTIONS}
        hint={ROLE_DESCRIPTIONS[form.values.role]}
      />
    </FormSheet>
  );
}
