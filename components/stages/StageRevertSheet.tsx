import { type ReactElement, useState } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { Notice } from '@/components/ui/Notice';
import { STAGE_LABELS } from '@/constants/labels';
import type { CreditDetail, Stage } from '@/lib/api/generated';
import { stageRevertSchema } from '@/lib/domain/stageForms';
import { useRevertStage } from '@/lib/queries/stages';

const TITLE = 'Deshacer último cambio';
const CONSEQUENCES: Partial<Record<Stage, string>> = {
  firmado:
    'Se borran la fecha, el monto firmado y la tasa de comisión. La liga anterior no se recupera. ',
  cancelado: 'La liga anterior no se recupera. ',
};

export function StageRevertSheet(): ReactElement {
  return (
    <CreditQuerySheet title={TITLE}>
      {(credit) => <StageRevertForm credit={credit} />}
    </CreditQuerySheet>
  );
}

function StageRevertForm({ credit }: { credit: CreditDetail }): ReactElement {
  // The request names the stage that the user saw, even after a refetch brings a newer one.
  const [{ stage: fromStage, revertStage }] = useState(credit);
  const revertMutation = useRevertStage();
  const form = useForm({
    schema: stageRevertSchema,
    initialValues: { note: '' },
    onSubmit: ({ note }) =>
      revertMutation.mutateAsync({ path: { credit_id: credit.id }, body: { fromStage, note } }),
    onSuccess: ({ stage }) => closeWithToast(`Regresó a ${STAGE_LABELS[stage]}`),
  });

  return (
    <FormSheet
      form={form}
      title={TITLE}
      subtitle={credit.clientName}
      submitLabel="Deshacer cambio"
      isDestructive
      disabledReason={revertStage ? undefined : 'No hay un cambio de etapa que puedas deshacer.'}
    >
      {revertStage && (
        <Notice
          tone="warning"
          title={`Regresa de ${STAGE_LABELS[fromStage]} a ${STAGE_LABELS[revertStage]}`}
          message={`${CONSEQUENCES[fromStage] ?? ''}Queda en el historial y no se puede deshacer.`}
        />
      )}
      {credit.brokerUserId !== credit.ownerUserId && (
        <Notice
          tone="warning"
          icon="swap-horizontal-outline"
          message={`La solicitud y la comisión de asesor pasan de ${credit.brokerName} a quien hoy lleva al cliente.`}
        />
      )}
      <TextField name="note" label="Motivo" multiline />
    </FormSheet>
  );
}
