import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { useForm } from '@/components/ui/form/useForm';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { showToast } from '@/components/ui/toast';
import type { ClientDetail } from '@/lib/api/generated';
import { clientFormSchema } from '@/lib/domain/clientForm';
import { formatPhone } from '@/lib/domain/phone';
import { useClient, useCreateClient, useUpdateClient } from '@/lib/queries/clients';
import { useIdempotencyHeaders } from '@/lib/queries/useIdempotencyHeaders';

import { ClientFormFields } from './ClientFormFields';

const EDIT_TITLE = 'Editar cliente';

export function ClientFormSheet(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return clientId ? <EditClientSheet clientId={clientId} /> : <NewClientForm />;
}

function NewClientForm(): ReactElement {
  const createClient = useCreateClient();
  const headers = useIdempotencyHeaders();
  const form = useForm({
    schema: clientFormSchema,
    initialValues: { fullName: '', phone: '', email: '', curp: '' },
    onSubmit: (body) => createClient.mutateAsync({ body, headers }),
    onSuccess: (client) => {
      router.replace(`/clients/${client.id}`);
      showToast('Cliente guardado');
    },
  });

  return (
    <FormSheet form={form} title="Nuevo cliente" submitLabel="Guardar cliente">
      <ClientFormFields clientId={createClient.data?.id} isNew />
    </FormSheet>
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
  const updateClient = useUpdateClient();
  const form = useForm({
    schema: clientFormSchema,
    initialValues: {
      fullName: client.fullName,
      phone: formatPhone(client.phone),
      email: client.email ?? '',
      curp: client.curp ?? '',
    },
    onSubmit: (body) => updateClient.mutateAsync({ path: { client_id: client.id }, body }),
    onSuccess: () => closeWithToast('Cambios guardados'),
  });

  return (
    <FormSheet form={form} title={EDIT_TITLE} submitLabel="Guardar cambios">
      <ClientFormFields clientId={client.id} />
    </FormSheet>
  );
}
