import type { ReactElement } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { PercentField } from '@/components/ui/form/PercentField';
import { useForm } from '@/components/ui/form/useForm';
import type { CreditDetail } from '@/lib/api/generated';
import { calculateGrossCents } from '@/lib/domain/commission';
import { commissionRateSchema } from '@/lib/domain/commissionForms';
import { formatPercentInput } from '@/lib/domain/money';
import { useSetCommissionRate } from '@/lib/queries/commissions';

import { GrossCard } from './GrossCard';

const TITLE = 'Tasa de comisión';

export function RateFormSheet(): ReactElement {
  return (
    <CreditQuerySheet title={TITLE}>{(credit) => <RateForm credit={credit} />}</CreditQuerySheet>
  );
}

function RateForm({ credit }: { credit: CreditDetail }): ReactElement {
  const { commission } = credit;
  const setRate = useSetCommissionRate();
  const initialRatePct = commission.ratePct ?? commission.bankRatePct;
  const form = useForm({
    schema: commissionRateSchema,
    initialValues: { ratePct: initialRatePct === null ? '' : formatPercentInput(initialRatePct) },
    onSubmit: (body) => setRate.mutateAsync({ path: { credit_id: credit.id }, body }),
    onSuccess: () => closeWithToast('Tasa guardada'),
  });
  const ratePct = commissionRateSchema.safeParse(form.values).data?.ratePct;

  return (
    <FormSheet form={form} title={TITLE} subtitle={credit.clientName} submitLabel="Guardar tasa">
      <PercentField
        name="ratePct"
        label="Tasa que paga el banco"
        hint={`Aplica solo a este crédito. La tasa de ${credit.bankName} no cambia.`}
        placeholder="De 0 a 5"
        autoFocus
      />
      {ratePct !== undefined && (
        <GrossCard
          commission={{
            ...commission,
            ratePct,
            grossCents: calculateGrossCents(commission.baseCents, ratePct),
          }}
        />
      )}
    </FormSheet>
  );
}
