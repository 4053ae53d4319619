import { type ReactElement, useState } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { Notice } from '@/components/ui/Notice';
import { STAGE_LABELS } from '@/constants/labels';
import type { CreditDetail, StageStatus } from '@/lib/api/generated';
import { getToday } from '@/lib/domain/dates';
import { stageChangeSchema } from '@/lib/domain/stageForms';
import { joinCaption } from '@/lib/domain/text';
import { useChangeStage } from '@/lib/queries/stages';

import { SigningCelebration } from './SigningCelebration';
import { SigningFields } from './SigningFields';
import { describeStageMove } from './stageMoves';
import { StageMoveField } from './StageMoveField';

const TITLE = 'Cambiar etapa';

export function StageChangeSheet(): ReactElement {
  const [signing, setSigning] = useState<StageStatus>();
  return (
    <CreditQuerySheet title={TITLE}>
      {(credit) =>
        signing ? (
          <SigningCelebration credit={{ ...credit, ...signing }} />
        ) : (
          <StageChangeForm credit={credit} onSigned={setSigning} />
        )
      }
    </CreditQuerySheet>
  );
}

interface StageChangeFormProps {
  credit: CreditDetail;
  onSigned: (status: StageStatus) => void;
}

function StageChangeForm({ credit, onSigned }: StageChangeFormProps): ReactElement {
  // A refetch must not swap the moves under the user's finger, so they change only on request.
  const [{ stage: fromStage, allowedStages }, setDisplayedCredit] = useState(credit);
  const changeStage = useChangeStage();
  const form = useForm({
    schema: stageChangeSchema,
    initialValues: {
      toStage: allowedStages[0] ?? fromStage,
      note: '',
      signedCents: '',
      signedAt: getToday(),
    },
    onSubmit: (fields) =>
      changeStage.mutateAsync({ path: { credit_id: credit.id }, body: { ...fields, fromStage } }),
    onSuccess: (status) => {
      if (status.stage === 'firmado') onSigned(status);
      else closeWithToast(`Pasó a ${STAGE_LABELS[status.stage]}`);
    },
  });
  const move = describeStageMove(fromStage, form.values.toStage);
  const isOutdated = credit.stage !== fromStage && !changeStage.isPending && !changeStage.isSuccess;
  const currentLabel = STAGE_LABELS[credit.stage];

  function showCurrentMoves(): void {
    setDisplayedCredit(credit);
    form.setStatus(undefined);
    void form.setFieldValue('toStage', credit.allowedStages[0]);
  }

  function getDisabledReason(): string | undefined {
    const availableStages = isOutdated ? credit.allowedStages : allowedStages;
    if (availableStages.length === 0) {
      return `Un crédito ${currentLabel.toLowerCase()} ya no cambia de etapa.`;
    }
    return isOutdated ? 'Revisa la etapa actual antes de continuar.' : undefined;
  }

  return (
    <FormSheet
      // The notice below already explains the server's conflict error.
      form={isOutdated ? { ...form, status: undefined } : form}
      title={TITLE}
      subtitle={joinCaption(credit.clientName, STAGE_LABELS[fromStage])}
      submitLabel={move.submitLabel}
      isDestructive={move.tone === 'danger'}
      disabledReason={getDisabledReason()}
    >
      {isOutdated ? (
        <Notice
          tone="warning"
          title="El crédito ya cambió de etapa"
          message={`Ahora está en ${currentLabel}.`}
          action={
            credit.allowedStages.length > 0
              ? { label: `Continuar desde ${currentLabel}`, onPress: showCurrentMoves }
              : undefined
          }
        />
      ) : (
        <StageMoveField fromStage={fromStage} allowedStages={allowedStages} />
      )}
      {form.values.toStage === 'firmado' && !isOutdated && (
        <SigningFields requestedCents={credit.requestedCents} />
      )}
      <TextField
        name="note"
        label="Nota (opcional)"
        hint="Queda en el historial. El cliente no la ve."
        multiline
      />
    </FormSheet>
  );
}
