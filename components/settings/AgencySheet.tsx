import type { ReactElement } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { Notice } from '@/components/ui/Notice';
import { QuerySheet } from '@/components/ui/QuerySheet';
import type { AgencyResponse } from '@/lib/api/generated';
import { agencySchema } from '@/lib/domain/agencyForms';
import { useAgency, useUpdateAgency } from '@/lib/queries/agency';

const TITLE = 'Datos de la agencia';

export function AgencySheet(): ReactElement {
  return (
    <QuerySheet title={TITLE} query={useAgency()}>
      {(agency) => <AgencyForm agency={agency} />}
    </QuerySheet>
  );
}

function AgencyForm({ agency }: { agency: AgencyResponse }): ReactElement {
  const updateAgency = useUpdateAgency();
  const form = useForm({
    schema: agencySchema,
    initialValues: {
      name: agency.name,
      address: agency.address ?? '',
      privacyContact: agency.privacyContact ?? '',
    },
    onSubmit: (body) => updateAgency.mutateAsync({ body }),
    onSuccess: () => closeWithToast('Datos guardados'),
  });

  return (
    <FormSheet form={form} title={TITLE} submitLabel="Guardar datos">
      <Notice
        icon="shield-checkmark-outline"
        message="Aparecen en el aviso de privacidad que tus clientes aceptan antes de subir documentos."
      />
      <TextField name="name" label="Nombre de la agencia" autoCapitalize="words" />
      <TextField
        name="address"
        label="Domicilio"
        placeholder="Calle, número, colonia, código postal y ciudad"
        autoComplete="street-address"
        multiline
      />
      <TextField
        name="privacyContact"
        label="Contacto de privacidad"
        hint="El correo o teléfono donde un cliente pide ver, corregir o borrar sus datos."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
