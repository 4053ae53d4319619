import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { PasswordField } from '@/components/ui/form/PasswordField';
import { useForm } from '@/components/ui/form/useForm';
import { Notice } from '@/components/ui/Notice';
import { passwordChangeSchema } from '@/lib/domain/accountForms';
import { useChangePassword } from '@/lib/queries/profile';

export function PasswordSheet(): ReactElement {
  const changePassword = useChangePassword();
  const newPasswordInput = useRef<TextInput>(null);
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    onSubmit: (body) => changePassword.mutateAsync({ body }),
    onSuccess: () => closeWithToast('Contraseña cambiada'),
  });

  return (
    <FormSheet form={form} title="Cambiar contraseña" submitLabel="Guardar contraseña">
      <PasswordField
        name="currentPassword"
        label="Contraseña actual"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordInput.current?.focus()}
      />
      <NewPasswordField ref={newPasswordInput} name="newPassword" onSubmitEditing={form.submit} />
      <Notice message="Tu sesión sigue abierta en este teléfono y se cierra en los demás." />
    </FormSheet>
  );
}
