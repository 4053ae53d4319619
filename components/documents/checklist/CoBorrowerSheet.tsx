import { type ReactElement, useState } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { DeleteButton } from '@/components/ui/form/DeleteButton';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import type { CreditDetail } from '@/lib/api/generated';
import { coBorrowerSchema, describeFileLoss } from '@/lib/domain/documents';
import { useRemoveCoBorrower, useSetCoBorrower } from '@/lib/queries/documents';

export function CoBorrowerSheet(): ReactElement {
  return (
    <CreditQuerySheet title="Coacreditado">
      {(credit) => <CoBorrowerForm credit={credit} />}
    </CreditQuerySheet>
  );
}

function CoBorrowerForm({ credit }: { credit: CreditDetail }): ReactElement {
  // Saving or removing changes the credit before this sheet has closed.
  const [savedName] = useState(credit.coBorrowerName);
  const setCoBorrower = useSetCoBorrower();
  const removeCoBorrower = useRemoveCoBorrower();
  const path = { credit_id: credit.id };
  const isNew = savedName === null;
  const requirements = credit.documents.filter(({ group }) => group === 'co_borrower');
  const form = useForm({
    schema: coBorrowerSchema,
    initialValues: { name: savedName ?? '' },
    onSubmit: (body) => setCoBorrower.mutateAsync({ path, body }),
    onSuccess: () => closeWithToast(isNew ? 'Coacreditado agregado' : 'Coacreditado guardado'),
  });

  return (
    <FormSheet
      form={form}
      title={isNew ? 'Nuevo coacreditado' : 'Editar coacreditado'}
      subtitle={credit.clientName}
      submitLabel="Guardar coacreditado"
    >
      <TextField
        name="name"
        label="Nombre completo"
        hint={isNew ? 'Sus documentos personales se agregan a la lista y a la liga.' : undefined}
        autoFocus={isNew}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {!isNew && (
        <DeleteButton
          label="Quitar coacreditado"
          confirmTitle={`¿Quitar a ${savedName}?`}
          confirmMessage={`Sus documentos saldrán de la lista.${describeFileLoss(requirements)}`}
          confirmLabel="Quitar"
          successMessage="Coacreditado quitado"
          mutation={removeCoBorrower}
          onDelete={() => removeCoBorrower.mutate({ path })}
        />
      )}
    </FormSheet>
  );
}
