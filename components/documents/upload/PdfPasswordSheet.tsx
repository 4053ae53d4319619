import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { closeScreen } from '@/components/ui/closeScreen';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { PasswordField } from '@/components/ui/form/PasswordField';
import { useForm } from '@/components/ui/form/useForm';
import { Notice } from '@/components/ui/Notice';
import { pdfPasswordSchema } from '@/lib/domain/documents';
import { joinList } from '@/lib/domain/text';
import { useRequirementUploads } from '@/lib/queries/uploadStore';

import { useUploads } from './useUploads';

/** Tries one password on all of an item's protected files, since statements come in sets. */
export function PdfPasswordSheet(): ReactElement {
  const { requirementId } = useLocalSearchParams<{ requirementId: string }>();
  const { retryUploads } = useUploads();
  const protectedUploads = useRequirementUploads(requirementId).filter(
    ({ failure }) => failure?.remedy === 'password',
  );
  const [fileNames] = useState(joinList(protectedUploads.map(({ file }) => file.name)));
  const form = useForm({
    schema: pdfPasswordSchema,
    initialValues: { password: '' },
    onSubmit: ({ password }) =>
      retryUploads(protectedUploads.map((upload) => ({ ...upload, password }))),
    onSuccess: closeScreen,
  });

  return (
    <FormSheet
      form={form}
      title="PDF con contraseña"
      subtitle={fileNames}
      submitLabel="Abrir y subir"
    >
      <PasswordField
        name="password"
        label="Contraseña del PDF"
        hint="En estados de cuenta suele ser el RFC o el número de cliente."
        autoFocus
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <Notice message="La contraseña no se guarda. El archivo queda sin ella, listo para el banco." />
    </FormSheet>
  );
}
