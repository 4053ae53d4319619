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
const COMMON_REASONS = [
  'No se lee bien',
  'Está cortado',
  'Faltan páginas',
  'Falta el reverso',
  'Tiene más de 3 meses',
  'Ya no está vigente',
  'Falta la firma',
  'Es otro documento',
];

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
        },
      }),
    onSuccess: () => {
      closeScreen();
      continueReview(scope, 'documento rechazado');
    },
  });

  return (
    <FormSheet
      isDestructive
      form={form}
      title={TITLE}
      subtitle={formatItemLabel(scope.requirement)}
      submitLabel="Rechazar y pedir otro"
    >
      <ChipRow>
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={form.values.rejectReason === reason}
            onPress={() => void form.setFieldValue('rejectReason', reason)}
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
      {viewedPage && currentFiles.length > 1 && (
        <ChipsField
          name="scope"
          label="¿Qué archivos rechazas?"
          hint={form.values.scope === 'current' ? 'Los demás quedan aprobados.' : undefined}
          options={[
            { value: 'all', label: hasPendingFile && hasApprovedFile ? 'Los nuevos' : 'Todos' },
            { value: 'current', label: `Solo el archivo ${viewedPage.fileNumber}` },
          ]}
        />
      )}
    </FormSheet>
  );
}
