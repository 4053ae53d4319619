import type { ReactElement } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import type { CreditDetail } from '@/lib/api/generated';
import { formatCents } from '@/lib/domain/money';
import { signingCorrectionSchema } from '@/lib/domain/stageForms';
import { useCorrectSigning } from '@/lib/queries/stages';

import { SigningFields } from './SigningFields';

const TITLE = 'Corregir firma';

export function SigningCorrectionSheet(): ReactElement {
  return (
    <CreditQuerySheet title={TITLE}>
      {(credit) => <SigningCorrectionForm credit={credit} />}
    </CreditQuerySheet>
  );
}

function SigningCorrectionForm({ credit }: { credit: CreditDetail }): ReactElement {
  const correctSigning = useCorrectSigning();
  const form = useForm({
    schema: signingCorrectionSchema,
    initialValues: {
      signedCents: credit.signedCents === null ? '' : formatCents(credit.signedCents),
      signedAt: credit.signedAt ?? '',
      note: '',
    },
    onSubmit: (body) => correctSigning.mutateAsync({ path: { credit_id: credit.id }, body }),
    onSuccess: () => closeWithToast('Firma corregida'),
  });

  return (
    <FormSheet
      form={form}
      title={TITLE}
      subtitle={credit.clientName}
      submitLabel="Guardar corrección"
    >
      <SigningFields requestedCents={credit.requestedCents} />
      <TextField
        name="note"
        label="Motivo"
        hint="Queda en el historial. La meta y la comisión se recalculan."
        multiline
      />
    </FormSheet>
  );
}
