import { type ReactElement, useRef } from 'react';

import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { useForm } from '@/components/ui/form/useForm';
import { showToast } from '@/components/ui/toast';
import { clientFormSchema } from '@/lib/domain/clientForm';
import { useCreateClient } from '@/lib/queries/clients';
import { useIdempotencyHeaders } from '@/lib/queries/useIdempotencyHeaders';
import { useIsOnline } from '@/lib/session/useIsOnline';

import { ClientFormFields } from './ClientFormFields';

interface SaveAction {
  label: string;
  onSaved: (clientId: string) => void;
}

interface NewClientFormProps {
  primaryAction: SaveAction;
  secondaryAction?: SaveAction;
}

export function NewClientForm({
  primaryAction,
  secondaryAction,
}: NewClientFormProps): ReactElement {
  const isOnline = useIsOnline();
  const createClient = useCreateClient();
  const headers = useIdempotencyHeaders();
  const pressedAction = useRef(primaryAction);
  const form = useForm({
    schema: clientFormSchema,
    initialValues: { fullName: '', phone: '', email: '', curp: '' },
    onSubmit: (body) => createClient.mutateAsync({ body, headers }),
    onSuccess: (client) => {
      pressedAction.current.onSaved(client.id);
      showToast('Cliente guardado');
    },
  });

  function submitForm(action: SaveAction): void {
    pressedAction.current = action;
    form.submit();
  }

  return (
    <FormSheet
      form={{ ...form, submit: () => submitForm(primaryAction) }}
      title="Nuevo cliente"
      submitLabel={primaryAction.label}
      footer={
        secondaryAction && (
          <Button
            variant="secondary"
            size="small"
            label={secondaryAction.label}
            disabled={!isOnline || form.isSubmitting}
            onPress={() => submitForm(secondaryAction)}
          />
        )
      }
    >
      <ClientFormFields clientId={createClient.data?.id} isNew />
    </FormSheet>
  );
}
