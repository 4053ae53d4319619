import type { ReactElement } from 'react';

import { closeScreen } from '@/components/ui/closeScreen';
import { useForm } from '@/components/ui/form/useForm';
import { showToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/lib/api/errors';
import { newPasswordSchema } from '@/lib/domain/accountForms';
import { useSignIn } from '@/lib/queries/session';

import { AuthStep, type StepPosition } from './AuthStep';
import { NewPasswordField } from './NewPasswordField';

interface NewPasswordStepProps {
  position: StepPosition;
  email: string;
  heading: string;
  instructions: string;
  savePassword: (password: string) => Promise<unknown>;
}

/** Saves the password, then signs in with it. */
export function NewPasswordStep({
  email,
  savePassword,
  ...stepProps
}: NewPasswordStepProps): ReactElement {
  const signIn = useSignIn();
  const form = useForm({
    schema: newPasswordSchema,
    initialValues: { password: '' },
    onSubmit: async ({ password }) => {
      await savePassword(password);
      try {
        await signIn.mutateAsync({ body: { email, password } });
      } catch (error) {
        // The code is spent, so submitting this step again could only fail.
        showToast(`Guardamos tu contraseña. ${getErrorMessage(error)}`, { tone: 'info' });
        closeScreen();
      }
    },
  });

  return (
    <AuthStep form={form} submitLabel="Guardar y entrar" {...stepProps}>
      <NewPasswordField name="password" autoFocus onSubmitEditing={form.submit} />
    </AuthStep>
  );
}
