import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { AmountField } from '@/components/ui/form/AmountField';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { useFormField } from '@/components/ui/form/useFormField';
import { Notice } from '@/components/ui/Notice';
import { getToday } from '@/lib/domain/dates';
import { formatCents, parseAmount } from '@/lib/domain/money';

export function SigningFields({ requestedCents }: { requestedCents: number }): ReactElement {
  const { value: amountText, setValue: setAmountText } = useFormField<string>('signedCents');
  const requestedText = formatCents(requestedCents);
  const exceedsRequest = (parseAmount(amountText) ?? 0) > requestedCents;

  return (
    <>
      <AmountField name="signedCents" label="Monto firmado" />
      {amountText === '' && (
        <ChipRow>
          <Chip
            role="button"
            label={`Usar lo solicitado: ${requestedText}`}
            onPress={() => setAmountText(requestedText)}
          />
        </ChipRow>
      )}
      {exceedsRequest && (
        <Notice
          tone="warning"
          message={`Es más de lo solicitado (${requestedText}). Si es correcto, puedes continuar.`}
        />
      )}
      <DateTimeField name="signedAt" mode="date" label="Fecha de firma" maximumDate={getToday()} />
    </>
  );
}
