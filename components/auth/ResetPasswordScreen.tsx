import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmailField } from '@/components/ui/form/EmailField';
import { useForm } from '@/components/ui/form/useForm';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { resetCodeSchema, resetRequestSchema } from '@/lib/domain/accountForms';
import {
  useRequestPasswordReset,
  useResetPassword,
  useVerifyResetCode,
} from '@/lib/queries/recovery';

import { AuthStep } from './AuthStep';
import { CodeField } from './CodeField';
import { NewPasswordStep } from './NewPasswordStep';

const FLOW = { flowTitle: 'Recupera tu contraseña', stepCount: 3 };

export function ResetPasswordScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const resetPassword = useResetPassword();
  const [email, setEmail] = useState(params.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [code, setCode] = useState<string | null>(null);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (!isCodeSent) return <EmailStep email={email} onSent={showCodeStep} />;
  if (code === null) {
    return <CodeStep email={email} onVerified={setCode} onBack={() => setIsCodeSent(false)} />;
  }
  return (
    <NewPasswordStep
      position={{ ...FLOW, stepNumber: 3, onBack: () => setCode(null) }}
      email={email}
      heading="Elige una contraseña"
      instructions="Al guardarla se cerrará tu sesión en los demás teléfonos."
      savePassword={(password) => resetPassword.mutateAsync({ body: { email, code, password } })}
    />
  );
}

interface EmailStepProps {
  email: string;
  onSent: (email: string) => void;
}

function EmailStep({ email, onSent }: EmailStepProps): ReactElement {
  const requestReset = useRequestPasswordReset();
  const form = useForm({
    schema: resetRequestSchema,
    initialValues: { email },
    onSubmit: (body) => requestReset.mutateAsync({ body }),
    onSuccess: (_reply, body) => onSent(body.email),
  });

  // A new code would replace the one that the user left the app to read.
  function skipSending(): void {
    const { data } = resetRequestSchema.safeParse(form.values);
    if (data) onSent(data.email);
    else void form.setFieldTouched('email');
  }

  return (
    <AuthStep
      position={{ ...FLOW, stepNumber: 1 }}
      form={form}
      heading="¿Cuál es tu correo?"
      instructions="Te enviaremos un código para que elijas una contraseña nueva."
      submitLabel="Enviar código"
    >
      <EmailField
        name="email"
        label="Correo de tu cuenta"
        icon="mail-outline"
        autoFocus={email === ''}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button variant="text" label="Ya tengo un código" onPress={skipSending} />
    </AuthStep>
  );
}

interface CodeStepProps {
  email: string;
  onVerified: (code: string) => void;
  onBack: () => void;
}

function CodeStep({ email, onVerified, onBack }: CodeStepProps): ReactElement {
  const requestReset = useRequestPasswordReset();
  const verifyCode = useVerifyResetCode();
  const form = useForm({
    schema: resetCodeSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => verifyCode.mutateAsync({ body: { email, code } }),
    onSuccess: (_reply, { code }) => onVerified(code),
  });

  function requestNewCode(): void {
    requestReset.mutate(
      { body: { email } },
      {
        onSuccess: () => {
          form.resetForm();
          showToast('Enviamos otro código. El anterior ya no sirve.');
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <AuthStep
      position={{ ...FLOW, stepNumber: 2, onBack }}
      form={form}
      heading="Revisa tu correo"
      instructions={`Si ${email} tiene una cuenta, le enviamos un código que vence en 15 minutos.`}
      submitLabel="Continuar"
    >
      <CodeField
        autoFocus
        hint="¿No llega? Busca en correo no deseado. Puedes pedir hasta 3 por hora."
      />
      <Button
        variant="text"
        label="Enviar otro código"
        isLoading={requestReset.isPending}
        onPress={requestNewCode}
      />
    </AuthStep>
  );
}
