import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { useForm } from '@/components/ui/form/useForm';
import { QuerySheet } from '@/components/ui/QuerySheet';
import type { ClientDetail } from '@/lib/api/generated';
import { pickChangedFields } from '@/lib/domain/changes';
import { clientFormSchema } from '@/lib/domain/clientForm';
import { formatPhone } from '@/lib/domain/phone';
import { useClient, useUpdateClient } from '@/lib/queries/clients';

import { ClientFormFields } from './ClientFormFields';
import { NewClientForm } from './NewClientForm';

const EDIT_TITLE = 'Editar cliente';

export function ClientFormSheet(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  if (clientId) return <EditClientSheet clientId={clientId} />;
  return (
    <NewClientForm
      primaryAction={{
        label: 'Guardar cliente',
        onSaved: (id) => router.replace(`/clients/${id}`),
      }}
      secondaryAction={{
        label: 'Guardar y crear solicitud',
        onSaved: (id) => router.replace(`/sheets/credit-form?clientId=${id}`),
      }}
    />
  );
}

function EditClientSheet({ clientId }: { clientId: string }): ReactElement {
  return (
    <QuerySheet title={EDIT_TITLE} query={useClient(clientId)}>
      {(client) => <EditClientForm client={client} />}
    </QuerySheet>
  );
}

function EditClientForm({ client }: { client: ClientDetail }): ReactElement {
  const [originalClient] = useState(client);
  const updateClient = useUpdateClient();
  const form = useForm({
    schema: clientFormSchema,
    initialValues: {
      fullName: client.fullName,
      phone: formatPhone(client.phone),
      email: client.email ?? '',
      curp: client.curp ?? '',
    },
    onSubmit: (fields) =>
      updateClient.mutateAsync({
        path: { client_id: client.id },
        body: pickChangedFields(fields, originalClient),
      }),
    onSuccess: () => closeWithToast('Cambios guardados'),
  });

  return (
    <FormSheet form={form} title={EDIT_TITLE} submitLabel="Guardar cambios">
      <ClientFormFields clientId={client.id} />
    </FormSheet>
  );
}
