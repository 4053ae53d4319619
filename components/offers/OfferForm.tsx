import { type ReactElement, useState } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { AmountField } from '@/components/ui/form/AmountField';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { DeleteButton } from '@/components/ui/form/DeleteButton';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { PercentField } from '@/components/ui/form/PercentField';
import { SelectField } from '@/components/ui/form/SelectField';
import { useForm } from '@/components/ui/form/useForm';
import { createOptions } from '@/components/ui/option';
import type { BankResponse, CreditDetail, OfferResponse } from '@/lib/api/generated';
import { formatCents, formatPercentInput } from '@/lib/domain/money';
import { OFFER_STATUSES, offerSchema } from '@/lib/domain/offers';
import { useDeleteOffer, useSaveOffer } from '@/lib/queries/offers';

import { OFFER_STATUS_LABELS } from './offerLabels';

const STATUS_OPTIONS = createOptions(OFFER_STATUSES, OFFER_STATUS_LABELS);

interface OfferFormProps {
  credit: CreditDetail;
  savedOffer: OfferResponse | undefined;
  /** The banks that have no offer on this credit yet. */
  availableBanks: BankResponse[];
}

export function OfferForm({ credit, savedOffer, availableBanks }: OfferFormProps): ReactElement {
  // A deleted offer leaves the list while its sheet is still closing.
  const [offer] = useState(savedOffer);
  const saveOffer = useSaveOffer();
  const deleteOffer = useDeleteOffer();
  const creditBank = availableBanks.find((bank) => bank.id === credit.bankId);
  const form = useForm({
    schema: offerSchema,
    initialValues: {
      bankId: offer?.bankId ?? creditBank?.id ?? '',
      status: offer?.status ?? 'sent',
      authorizedCents: formatCents(offer?.authorizedCents ?? credit.requestedCents),
      annualRatePct: offer?.annualRatePct ? formatPercentInput(offer.annualRatePct) : '',
      catPct: offer?.catPct ? formatPercentInput(offer.catPct) : '',
      expiresOn: offer?.expiresOn ?? '',
    },
    onSubmit: ({ bankId, ...body }) =>
      saveOffer.mutateAsync({ path: { credit_id: credit.id, bank_id: bankId }, body }),
    onSuccess: () => closeWithToast('Oferta guardada'),
  });

  return (
    <FormSheet
      form={form}
      title={offer ? `Oferta de ${offer.bankName}` : 'Nueva oferta'}
      subtitle={credit.clientName}
      submitLabel="Guardar oferta"
    >
      {!offer && (
        <SelectField
          name="bankId"
          label="Banco"
          placeholder="Elige el banco"
          hint={
            availableBanks.length === 0
              ? 'Ya registraste todos los bancos de tu agencia.'
              : undefined
          }
          options={availableBanks.map((bank) => ({ value: bank.id, label: bank.name }))}
        />
      )}
      <ChipsField name="status" label="Estado de la solicitud" options={STATUS_OPTIONS} />
      {form.values.status === 'authorized' && (
        <>
          <AmountField name="authorizedCents" label="Monto autorizado" />
          <PercentField name="annualRatePct" label="Tasa anual" />
          <PercentField name="catPct" label="CAT (opcional)" hint="El que indica el banco." />
          <DateTimeField
            name="expiresOn"
            label="Vigencia (opcional)"
            hint="Si eliges esta oferta, Hoy te avisa 15 días antes de que venza."
            mode="date"
            isClearable
          />
        </>
      )}
      {offer && (
        <DeleteButton
          label="Eliminar oferta"
          confirmTitle={`¿Eliminar la oferta de ${offer.bankName}?`}
          confirmLabel="Eliminar"
          mutation={deleteOffer}
          confirmMessage="Saldrá de la comparación. El banco del crédito no cambia."
          successMessage="Oferta eliminada"
          onDelete={() =>
            deleteOffer.mutate({ path: { credit_id: credit.id, bank_id: offer.bankId } })
          }
        />
      )}
    </FormSheet>
  );
}
