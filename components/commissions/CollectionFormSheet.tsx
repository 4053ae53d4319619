import type { ReactElement } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { useForm } from '@/components/ui/form/useForm';
import { Notice } from '@/components/ui/Notice';
import type { CreditDetail } from '@/lib/api/generated';
import { createCollectionSchema } from '@/lib/domain/commissionForms';
import { getToday } from '@/lib/domain/dates';
import { useMarkCollected } from '@/lib/queries/commissions';

import { GrossCard } from './GrossCard';

const TITLE = 'Cobro de la comisión';

export function CollectionFormSheet(): ReactElement {
  return (
    <CreditQuerySheet title={TITLE}>
      {(credit) => <CollectionForm credit={credit} />}
    </CreditQuerySheet>
  );
}

function CollectionForm({ credit }: { credit: CreditDetail }): ReactElement {
  const markCollected = useMarkCollected();
  const today = getToday();
  const signedAt = credit.signedAt ?? today;
  const form = useForm({
    schema: createCollectionSchema(signedAt),
    initialValues: { collectedAt: today },
    onSubmit: (body) => markCollected.mutateAsync({ path: { credit_id: credit.id }, body }),
    onSuccess: () => closeWithToast('Comisión cobrada'),
  });

  return (
    <FormSheet form={form} title={TITLE} subtitle={credit.clientName} submitLabel="Guardar cobro">
      <GrossCard commission={credit.commission} />
      <DateTimeField
        name="collectedAt"
        label="Fecha de cobro"
        mode="date"
        minimumDate={signedAt}
        maximumDate={today}
      />
      <Notice
        icon="lock-closed-outline"
        message="El monto, la tasa, el reparto y la etapa quedan fijos, salvo que deshagas el cobro."
      />
    </FormSheet>
  );
}
