import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { EmailField } from '@/components/ui/form/EmailField';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import type { DuplicateClient } from '@/lib/api/generated';
import type { ClientFormValues } from '@/lib/domain/clientForm';
import { hasValidCurpCheckDigit } from '@/lib/domain/curp';
import { curpField, phoneField } from '@/lib/domain/fields';
import { useDuplicateClients } from '@/lib/queries/clients';

interface ClientFormFieldsProps {
  /** The saved client, which is no duplicate of itself. */
  clientId: string | undefined;
  isNew?: boolean;
}

export function ClientFormFields({ clientId, isNew = false }: ClientFormFieldsProps): ReactElement {
  const { values } = useFormikContext<ClientFormValues>();
  const phone = phoneField.safeParse(values.phone).data;
  const curp = curpField.safeParse(values.curp).data;
  const { data: duplicates = [] } = useDuplicateClients({ phone, curp, excludeClientId: clientId });

  // Autofill is off because it would offer the broker's own details.
  return (
    <>
      <TextField
        name="fullName"
        label="Nombre completo"
        placeholder="Como aparece en su INE"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={isNew}
      />
      <TextField
        name="phone"
        label="Teléfono"
        placeholder="10 dígitos"
        keyboardType="phone-pad"
        autoComplete="off"
      />
      <DuplicateNotices
        fieldName="este teléfono"
        clients={duplicates.filter((client) => client.hasSamePhone)}
      />
      <EmailField name="email" label="Correo (opcional)" autoComplete="off" />
      <TextField
        name="curp"
        label="CURP (opcional)"
        placeholder="18 caracteres"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {curp !== undefined && !hasValidCurpCheckDigit(curp) && (
        <Notice
          tone="warning"
          message="El último dígito de la CURP no corresponde con el resto. Compárala con su INE; puedes guardarla así."
        />
      )}
      <DuplicateNotices
        fieldName="esta CURP"
        clients={duplicates.filter((client) => client.hasSameCurp)}
      />
    </>
  );
}

interface DuplicateNoticesProps {
  fieldName: string;
  clients: DuplicateClient[];
}

function DuplicateNotices({ fieldName, clients }: DuplicateNoticesProps): ReactElement[] {
  return clients.map(({ id, fullName }) => (
    <Notice
      key={id}
      tone="warning"
      message={`${fullName} ya tiene ${fieldName}. Si es otra persona, puedes continuar.`}
      action={{ label: 'Ver cliente', onPress: () => router.push(`/clients/${id}`) }}
    />
  ));
}
