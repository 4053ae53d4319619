import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { noteSchema } from '@/lib/domain/stageForms';
import { useCredit } from '@/lib/queries/credits';
import { useAddCreditNote } from '@/lib/queries/history';
import { useIdempotencyHeaders } from '@/lib/queries/useIdempotencyHeaders';

export function NoteFormSheet(): ReactElement {
  const { creditId } = useLocalSearchParams<{ creditId: string }>();
  const { data: credit } = useCredit(creditId);
  const addNote = useAddCreditNote();
  const headers = useIdempotencyHeaders();
  const form = useForm({
    schema: noteSchema,
    initialValues: { note: '' },
    onSubmit: (body) => addNote.mutateAsync({ path: { credit_id: creditId }, body, headers }),
    onSuccess: () => closeWithToast('Nota guardada'),
  });

  return (
    <FormSheet
      form={form}
      title="Nueva nota"
      subtitle={credit?.clientName}
      submitLabel="Guardar nota"
    >
      <TextField
        name="note"
        label="Nota"
        hint="Queda en el historial. El cliente no la ve."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
