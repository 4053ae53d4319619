import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { closeScreen } from '@/components/ui/closeScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { Sheet } from '@/components/ui/Sheet';
import { listPages } from '@/lib/domain/documentFiles';
import { formatItemLabel, isCurrentFile, rejectionSchema } from '@/lib/domain/documents';
import { useReviewRequirement } from '@/lib/queries/documents';

import { getRequirementPath, type RequirementScope } from '../requirementScope';
import { continueReview } from './useReviewActions';

const TITLE = 'Rechazar documento';
/** These find no fault with the files that arrived, so the client sends only the rest. */
const INCOMPLETE_REASONS = ['Falta el reverso', 'Faltan páginas', 'Faltan meses'];
const COMMON_REASONS = [
  'No se lee bien',
  'Está cortado',
  ...INCOMPLETE_REASONS,
  'Tiene más de 3 meses',
  'Ya no está vigente',
  'Falta la firma',
  'Es otro documento',
];
const SCOPE_HINTS: Record<string, string | undefined> = {
  current: 'Los demás quedan aprobados.',
  incomplete: 'Lo que ya subió se conserva, y lo revisas junto con lo nuevo.',
};

type RejectionParams = {
  requirementId: string;
  /** The files that the viewer showed, separated by commas. */
  fileIds: string;
  currentFileId?: string;
};

export function RejectionSheet(): ReactElement {
  const { requirementId } = useLocalSearchParams<RejectionParams>();
  return (
    <CreditQuerySheet title={TITLE}>
      {(credit) => {
        const requirement = credit.documents.find(({ id }) => id === requirementId);
        if (requirement) return <RejectionForm credit={credit} requirement={requirement} />;
        return (
          <Sheet title={TITLE}>
            <EmptyState icon="document-outline" title="Este documento ya no está en la lista" />
          </Sheet>
        );
      }}
    </CreditQuerySheet>
  );
}

function RejectionForm(scope: RequirementScope): ReactElement {
  const { fileIds, currentFileId } = useLocalSearchParams<RejectionParams>();
  const review = useReviewRequirement();
  // The rejection changes the files' statuses before this sheet has closed.
  const [currentFiles] = useState(scope.requirement.files.filter(isCurrentFile));
  const viewedPage = listPages(currentFiles).find(({ file }) => file.id === currentFileId);
  const hasPendingFile = currentFiles.some(({ status }) => status === 'pending');
  const hasApprovedFile = currentFiles.some(({ status }) => status === 'approved');
  const form = useForm({
    schema: rejectionSchema,
    initialValues: { rejectReason: '', scope: 'all' },
    onSubmit: (values) =>
      review.mutateAsync({
        path: getRequirementPath(scope),
        body: {
          status: 'rejected',
          fileIds: fileIds.split(','),
          rejectReason: values.rejectReason,
          rejectedFileIds: values.scope === 'current' && viewedPage ? [viewedPage.file.id] : null,
          isIncomplete: values.scope === 'incomplete',
        },
      }),
    onSuccess: () => {
      closeScreen();
      continueReview(scope, isIncomplete ? 'se pidió lo que falta' : 'documento rechazado');
    },
  });
  const isIncomplete = form.values.scope === 'incomplete';

  function selectReason(rejectReason: string): void {
    const replacementScope = isIncomplete ? 'all' : form.values.scope;
    void form.setValues({
      rejectReason,
      scope: INCOMPLETE_REASONS.includes(rejectReason) ? 'incomplete' : replacementScope,
    });
  }

  return (
    <FormSheet
      isDestructive={!isIncomplete}
      form={form}
      title={TITLE}
      subtitle={formatItemLabel(scope.requirement)}
      submitLabel={isIncomplete ? 'Pedir lo que falta' : 'Rechazar y pedir otro'}
    >
      <ChipRow>
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={form.values.rejectReason === reason}
            onPress={() => selectReason(reason)}
          />
        ))}
      </ChipRow>
      <TextField
        multiline
        name="rejectReason"
        label="Motivo"
        placeholder="Elige uno o escribe el tuyo"
        hint="Tu cliente lo lee en su liga."
      />
      <ChipsField
        name="scope"
        label="¿Qué debe subir tu cliente?"
        hint={SCOPE_HINTS[form.values.scope]}
        options={[
          { value: 'all', label: hasPendingFile && hasApprovedFile ? 'Lo nuevo' : 'Todo' },
          ...(viewedPage && currentFiles.length > 1
            ? [{ value: 'current', label: `Solo el archivo ${viewedPage.fileNumber}` }]
            : []),
          { value: 'incomplete', label: 'Solo lo que falta' },
        ]}
      />
    </FormSheet>
  );
}
