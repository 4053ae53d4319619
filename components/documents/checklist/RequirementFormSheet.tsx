import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { DeleteButton } from '@/components/ui/form/DeleteButton';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { createOptions } from '@/components/ui/option';
import type { CreditDetail } from '@/lib/api/generated';
import { templateItemSchema } from '@/lib/domain/agencyForms';
import { describeFileLoss } from '@/lib/domain/documents';
import {
  useAddRequirement,
  useRemoveRequirement,
  useUpdateRequirement,
} from '@/lib/queries/documents';
import { useIdempotencyHeaders } from '@/lib/queries/useIdempotencyHeaders';

import { GROUP_TITLES, listGroups } from '../presentation';
import { getRequirementPath } from '../requirementScope';
import { RequirementTermsFields } from '../RequirementTermsFields';

export function RequirementFormSheet(): ReactElement {
  const { requirementId } = useLocalSearchParams<{
    requirementId?: string;
  }>();
  return (
    <CreditQuerySheet title="Documento">
      {(credit) => <RequirementForm credit={credit} requirementId={requirementId} />}
    </CreditQuerySheet>
  );
}

interface RequirementFormProps {
  credit: CreditDetail;
  requirementId?: string;
}

function RequirementForm({ credit, requirementId }: RequirementFormProps): ReactElement {
  // Removing the item takes it out of the credit before this sheet has closed.
  const [requirement] = useState(credit.documents.find(({ id }) => id === requirementId));
  const headers = useIdempotencyHeaders();
  const addRequirement = useAddRequirement();
  const updateRequirement = useUpdateRequirement();
  const removeRequirement = useRemoveRequirement();
  const form = useForm({
    schema: templateItemSchema,
    initialValues: {
      label: requirement?.label ?? '',
      hint: requirement?.hint ?? '',
      validityDays: requirement?.validityDays?.toString() ?? '',
      group: requirement?.group ?? 'client',
    },
    onSubmit: ({ group, ...body }) =>
      requirement
        ? updateRequirement.mutateAsync({ path: getRequirementPath({ credit, requirement }), body })
        : addRequirement.mutateAsync({
            path: { credit_id: credit.id },
            body: { ...body, group },
            headers,
          }),
    onSuccess: () => closeWithToast(requirement ? 'Documento guardado' : 'Documento agregado'),
  });

  return (
    <FormSheet
      form={form}
      title={requirement ? 'Editar documento' : 'Nuevo documento'}
      subtitle={credit.clientName}
      submitLabel="Guardar documento"
    >
      <TextField name="label" label="Nombre del documento" autoFocus={!requirement} />
      {!requirement && (
        <ChipsField
          name="group"
          label="Grupo"
          options={createOptions(listGroups(credit), GROUP_TITLES)}
        />
      )}
      <RequirementTermsFields />
      {requirement && (
        <DeleteButton
          label="Quitar de la lista"
          confirmTitle={`¿Quitar «${requirement.label}»?`}
          confirmMessage={`Ya no se pedirá en este crédito.${describeFileLoss([requirement])}`}
          confirmLabel="Quitar"
          successMessage="Documento quitado"
          mutation={removeRequirement}
          onDelete={() =>
            removeRequirement.mutate({ path: getRequirementPath({ credit, requirement }) })
          }
        />
      )}
    </FormSheet>
  );
}
