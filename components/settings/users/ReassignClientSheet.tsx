import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { ConsequenceList } from '@/components/ui/ConsequenceList';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { SelectField } from '@/components/ui/form/SelectField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { useForm } from '@/components/ui/form/useForm';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ClientDetail, UserResponse } from '@/lib/api/generated';
import { reassignmentSchema } from '@/lib/domain/agencyForms';
import { useClient } from '@/lib/queries/clients';
import { useReassignClient, useUsers } from '@/lib/queries/users';

import { getDefaultSuccessorId, listSuccessorOptions } from './successorOptions';

const TITLE = 'Reasignar cliente';

const CONSEQUENCES = [
  {
    icon: 'swap-horizontal',
    text: 'Sus créditos abiertos, tareas y sesiones pasan al nuevo asesor.',
  },
  { icon: 'ribbon-outline', text: 'Los créditos firmados siguen contando para quien los firmó.' },
] as const;

export function ReassignClientSheet(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const clientQuery = useClient(clientId);
  const usersQuery = useUsers();
  return (
    <QuerySheet title={TITLE} query={clientQuery}>
      {(client) => (
        <QuerySheet title={TITLE} query={usersQuery}>
          {(users) => <ReassignmentForm client={client} users={users} />}
        </QuerySheet>
      )}
    </QuerySheet>
  );
}

interface ReassignmentFormProps {
  client: ClientDetail;
  users: UserResponse[];
}

function ReassignmentForm({ client, users }: ReassignmentFormProps): ReactElement {
  const reassignClient = useReassignClient();
  const ownerOptions = listSuccessorOptions(users, client.ownerUserId);
  const currentOwner = users.find((user) => user.id === client.ownerUserId);
  const form = useForm({
    schema: reassignmentSchema,
    initialValues: {
      newOwnerUserId: getDefaultSuccessorId(ownerOptions),
      revokePortalLinks: false,
    },
    onSubmit: (body) => reassignClient.mutateAsync({ path: { client_id: client.id }, body }),
    onSuccess: () => closeWithToast('Cliente reasignado'),
  });

  return (
    <FormSheet
      form={form}
      title={TITLE}
      subtitle={client.fullName}
      submitLabel="Reasignar"
      disabledReason={
        ownerOptions.length === 0
          ? 'Invita a otro usuario desde Ajustes para reasignar.'
          : undefined
      }
    >
      <SelectField
        name="newOwnerUserId"
        label="Nuevo asesor"
        placeholder="Elige a alguien de tu equipo"
        hint={currentOwner && `Su asesor actual es ${currentOwner.name}.`}
        options={ownerOptions}
      />
      <ConsequenceList items={CONSEQUENCES} />
      <RowGroup>
        <SwitchField
          name="revokePortalLinks"
          label="Revocar sus ligas"
          hint="Las que ya recibió dejan de funcionar y habrá que enviarle una nueva."
        />
      </RowGroup>
    </FormSheet>
  );
}
