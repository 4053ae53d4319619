import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { DeleteButton } from '@/components/ui/form/DeleteButton';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { PercentField } from '@/components/ui/form/PercentField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { RowGroup } from '@/components/ui/RowGroup';
import type { BankResponse } from '@/lib/api/generated';
import { bankSchema } from '@/lib/domain/agencyForms';
import { formatPercentInput } from '@/lib/domain/money';
import { useBanks, useCreateBank, useDeleteBank, useUpdateBank } from '@/lib/queries/banks';

export function BankSheet(): ReactElement {
  const { bankId } = useLocalSearchParams<{ bankId?: string }>();
  return (
    <QuerySheet title="Banco" query={useBanks()}>
      {(banks) => <BankForm initialBank={banks.find((bank) => bank.id === bankId)} />}
    </QuerySheet>
  );
}

function BankForm({ initialBank }: { initialBank: BankResponse | undefined }): ReactElement {
  // Deleting the bank removes it from the list before this sheet has closed.
  const [bank] = useState(initialBank);
  const createBank = useCreateBank();
  const updateBank = useUpdateBank();
  const deleteBank = useDeleteBank();
  const ratePct = bank?.commissionRatePct ?? null;
  const form = useForm({
    schema: bankSchema,
    initialValues: {
      name: bank?.name ?? '',
      commissionRatePct: ratePct === null ? '' : formatPercentInput(ratePct),
      active: bank?.active ?? true,
    },
    onSubmit: ({ active, ...body }) =>
      bank
        ? updateBank.mutateAsync({ path: { bank_id: bank.id }, body: { ...body, active } })
        : createBank.mutateAsync({ body }),
    onSuccess: () => closeWithToast('Banco guardado'),
  });

  return (
    <FormSheet
      form={form}
      title={bank ? 'Editar banco' : 'Nuevo banco'}
      submitLabel="Guardar banco"
    >
      <TextField name="name" label="Nombre del banco" autoCapitalize="words" autoFocus={!bank} />
      <PercentField
        name="commissionRatePct"
        label="Tasa de comisión"
        placeholder="De 0 a 5"
        hint={
          ratePct === null
            ? 'Lo que te paga el banco sobre el monto firmado, antes de IVA.'
            : 'Cambiarla no afecta a los créditos ya firmados.'
        }
        autoFocus={bank !== undefined && ratePct === null}
      />
      {bank && (
        <RowGroup>
          <SwitchField
            name="active"
            label="Banco activo"
            hint="Si lo desactivas, conserva sus créditos y deja de aparecer en solicitudes nuevas."
          />
        </RowGroup>
      )}
      {bank?.canDelete && (
        <DeleteButton
          label="Eliminar banco"
          confirmTitle={`¿Eliminar ${bank.name}?`}
          confirmMessage="No tiene créditos. Podrás agregarlo de nuevo cuando quieras."
          confirmLabel="Eliminar"
          successMessage="Banco eliminado"
          mutation={deleteBank}
          onDelete={() => deleteBank.mutate({ path: { bank_id: bank.id } })}
        />
      )}
    </FormSheet>
  );
}
