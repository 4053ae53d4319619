import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { ConsequenceList } from '@/components/ui/ConsequenceList';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { SelectField } from '@/components/ui/form/SelectField';
import { useForm } from '@/components/ui/form/useForm';
import { QuerySheet } from '@/components/ui/QuerySheet';
import type { TeamMemberResponse } from '@/lib/api/generated';
import { createDeactivationSchema } from '@/lib/domain/agencyForms';
import { formatCount, getFirstName, joinCaption } from '@/lib/domain/text';
import { useDeactivateUser, useTeam } from '@/lib/queries/users';

import { getDefaultSuccessorId, listSuccessorOptions } from './successorOptions';

const TITLE = 'Desactivar usuario';

const ACCESS_CONSEQUENCES = [
  { icon: 'log-out-outline', text: 'Su sesión se cierra y su lugar del plan queda libre.' },
  { icon: 'ribbon-outline', text: 'Sus créditos firmados y sus comisiones siguen a su nombre.' },
  { icon: 'refresh', text: 'Puedes reactivar su cuenta después.' },
] as const;

const HANDOVER_CONSEQUENCES = [
  {
    icon: 'people-outline',
    text: 'Sus clientes pasan a quien elijas, con sus créditos abiertos, tareas y sesiones.',
  },
  { icon: 'link-outline', text: 'Las ligas de sus clientes siguen funcionando.' },
] as const;

const ADMIN_CONSEQUENCES = [
  { icon: 'mail-outline', text: 'Sus invitaciones pendientes vencen. Puedes reenviarlas.' },
] as const;

export function DeactivateUserSheet(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <QuerySheet title={TITLE} query={useTeam()}>
      {({ users }) => {
        const member = users.find((user) => user.id === userId);
        if (!member) return <Redirect href="/settings/users" />;
        return <DeactivationForm member={member} users={users} />;
      }}
    </QuerySheet>
  );
}

interface DeactivationFormProps {
  member: TeamMemberResponse;
  users: TeamMemberResponse[];
}

function DeactivationForm({ member, users }: DeactivationFormProps): ReactElement {
  const deactivateUser = useDeactivateUser();
  const { needsSuccessor } = member;
  const successorOptions = listSuccessorOptions(users, member.id);
  const firstName = getFirstName(member.name);
  const form = useForm({
    schema: createDeactivationSchema(needsSuccessor),
    initialValues: {
      successorUserId: needsSuccessor ? getDefaultSuccessorId(successorOptions) : '',
    },
    onSubmit: (body) => deactivateUser.mutateAsync({ path: { user_id: member.id }, body }),
    onSuccess: () => closeWithToast(`Desactivaste a ${firstName}`),
  });

  return (
    <FormSheet
      form={form}
      title={TITLE}
      subtitle={joinCaption(member.name, formatCount(member.clientCount, 'cliente'))}
      submitLabel={`Desactivar a ${firstName}`}
      isDestructive
    >
      {needsSuccessor && (
        <SelectField
          name="successorUserId"
          label="¿Quién se queda con sus clientes?"
          placeholder="Elige a alguien de tu equipo"
          options={successorOptions}
        />
      )}
      <ConsequenceList
        items={[
          ...(needsSuccessor ? HANDOVER_CONSEQUENCES : []),
          ...(member.role === 'admin' ? ADMIN_CONSEQUENCES : []),
          ...ACCESS_CONSEQUENCES,
        ]}
      />
    </FormSheet>
  );
}
