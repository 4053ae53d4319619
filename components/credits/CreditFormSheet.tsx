import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ClientPickerSheet } from '@/components/clients/ClientPickerSheet';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { showToast } from '@/components/ui/toast';
import type { CreditDetail } from '@/lib/api/generated';
import { pickChangedFields } from '@/lib/domain/changes';
import { formatCents } from '@/lib/domain/money';
import { useClient } from '@/lib/queries/clients';
import { useCreateCredit, useUpdateCredit } from '@/lib/queries/credits';
import { useIdempotencyHeaders } from '@/lib/queries/useIdempotencyHeaders';

import { CreditForm } from './CreditForm';
import { CreditQuerySheet } from './CreditQuerySheet';

const NEW_TITLE = 'Nueva solicitud de crédito';
const EDIT_TITLE = 'Editar solicitud';
const DEFAULT_TERM_YEARS = '20';

type PresetParams = Partial<Record<'propertyValueCents' | 'requestedCents' | 'termYears', string>>;

export function CreditFormSheet(): ReactElement {
  const { clientId, creditId } = useLocalSearchParams<{ clientId?: string; creditId?: string }>();
  if (creditId) {
    return (
      <CreditQuerySheet title={EDIT_TITLE}>
        {(credit) => <EditCreditForm credit={credit} />}
      </CreditQuerySheet>
    );
  }
  if (clientId) return <NewCreditForm clientId={clientId} />;
  return (
    <ClientPickerSheet
      title={NEW_TITLE}
      subtitle="¿Para qué cliente?"
      onSelect={(id) => router.setParams({ clientId: id })}
    />
  );
}

function formatInitialAmount(cents: number | string | null | undefined): string {
  return Number(cents) > 0 ? formatCents(Number(cents)) : '';
}

function NewCreditForm({ clientId }: { clientId: string }): ReactElement {
  const presets = useLocalSearchParams<PresetParams>();
  const createCredit = useCreateCredit();
  const headers = useIdempotencyHeaders();

  return (
    <QuerySheet title={NEW_TITLE} query={useClient(clientId)}>
      {(client) => (
        <CreditForm
          title={NEW_TITLE}
          clientName={client.fullName}
          ownerUserId={client.ownerUserId}
          initialValues={{
            product: 'adquisicion',
            bankId: '',
            propertyValueCents: formatInitialAmount(presets.propertyValueCents),
            requestedCents: formatInitialAmount(presets.requestedCents),
            termYears: presets.termYears ?? DEFAULT_TERM_YEARS,
          }}
          onSubmit={(fields) =>
            createCredit.mutateAsync({ body: { ...fields, clientId }, headers })
          }
          onSuccess={(credit) => {
            router.replace(`/credits/${credit.id}`);
            showToast('Solicitud creada');
          }}
        />
      )}
    </QuerySheet>
  );
}

function EditCreditForm({ credit }: { credit: CreditDetail }): ReactElement {
  const [originalCredit] = useState(credit);
  const updateCredit = useUpdateCredit();
  return (
    <CreditForm
      title={EDIT_TITLE}
      clientName={credit.clientName}
      ownerUserId={credit.ownerUserId}
      initialValues={{
        product: credit.product,
        bankId: credit.bankId,
        propertyValueCents: formatInitialAmount(credit.propertyValueCents),
        requestedCents: formatInitialAmount(credit.requestedCents),
        termYears: String(credit.termYears ?? ''),
      }}
      onSubmit={(fields) =>
        updateCredit.mutateAsync({
          path: { credit_id: credit.id },
          body: pickChangedFields(fields, originalCredit),
        })
      }
      onSuccess={() => closeWithToast('Cambios guardados')}
    />
  );
}
