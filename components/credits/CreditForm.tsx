import { type ReactElement, useRef, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { AmountField } from '@/components/ui/form/AmountField';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { SelectField } from '@/components/ui/form/SelectField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { useForm } from '@/components/ui/form/useForm';
import { createOptions } from '@/components/ui/option';
import { PRODUCT_LABELS, PRODUCTS } from '@/constants/labels';
import type { CreditCreateRequest, CreditDetail } from '@/lib/api/generated';
import { creditFormSchema, type CreditFormValues } from '@/lib/domain/creditForm';
import { getShortName } from '@/lib/domain/text';

import { BankField } from './BankField';
import { BrokerField } from './BrokerField';
import { TermField } from './TermField';

const PRODUCT_OPTIONS = createOptions(PRODUCTS, PRODUCT_LABELS);

interface CreditFormProps {
  title: string;
  clientName: string;
  ownerUserId: string;
  initialValues: Omit<CreditFormValues, 'brokerUserId' | 'revokePortalLinks'>;
  onSubmit: (fields: Omit<CreditCreateRequest, 'clientId'>) => Promise<CreditDetail>;
  onSuccess: (credit: CreditDetail) => void;
}

export function CreditForm({
  title,
  clientName,
  ownerUserId,
  initialValues,
  onSubmit,
  onSuccess,
}: CreditFormProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmed = useRef(false);
  const [initialBrokerUserId] = useState(ownerUserId);
  const form = useForm({
    schema: creditFormSchema,
    initialValues: {
      ...initialValues,
      brokerUserId: initialBrokerUserId,
      revokePortalLinks: false,
    },
    // Sending an unchanged broker would undo a reassignment made while the form was open.
    onSubmit: ({ brokerUserId, revokePortalLinks, ...terms }) =>
      onSubmit(
        brokerUserId === initialBrokerUserId
          ? terms
          : { ...terms, brokerUserId, revokePortalLinks },
      ),
    onSuccess,
  });
  const needsConfirmation =
    form.values.brokerUserId !== initialBrokerUserId &&
    creditFormSchema.safeParse(form.values).success;

  function closeDialog(didConfirm: boolean): void {
    isConfirmed.current = didConfirm;
    setIsConfirming(false);
  }

  return (
    <FormSheet
      form={needsConfirmation ? { ...form, submit: () => setIsConfirming(true) } : form}
      title={title}
      subtitle={clientName}
      submitLabel="Guardar solicitud"
    >
      <SelectField name="product" label="Producto" options={PRODUCT_OPTIONS} />
      <BankField currentBankId={initialValues.bankId} />
      <AmountField name="propertyValueCents" label="Valor del inmueble" />
      <AmountField name="requestedCents" label="Monto solicitado" />
      <TermField />
      <BrokerField />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="swap-horizontal-outline"
        title={`¿Reasignar a ${getShortName(clientName)}?`}
        message="El cliente pasa al asesor que elegiste, junto con sus créditos abiertos, tareas y sesiones."
        confirmLabel="Reasignar"
        onConfirm={() => closeDialog(true)}
        onCancel={() => closeDialog(false)}
        onDismiss={() => isConfirmed.current && form.submit()}
      >
        <SwitchField
          name="revokePortalLinks"
          label="Revocar sus ligas"
          hint="Si no, siguen funcionando"
        />
      </ConfirmDialog>
    </FormSheet>
  );
}
