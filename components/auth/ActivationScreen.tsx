import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { EmailField } from '@/components/ui/form/EmailField';
import { useForm } from '@/components/ui/form/useForm';
import { invitationCodeSchema } from '@/lib/domain/accountForms';
import { getFirstName } from '@/lib/domain/text';
import { useAcceptInvitation, useVerifyInvitationCode } from '@/lib/queries/recovery';

import { AuthStep } from './AuthStep';
import { CodeField } from './CodeField';
import { NewPasswordStep } from './NewPasswordStep';

const FLOW = { flowTitle: 'Activa tu cuenta', stepCount: 2 };

interface VerifiedInvitation {
  email: string;
  code: string;
  name: string;
  agencyName: string;
}

export function ActivationScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const acceptInvitation = useAcceptInvitation();
  const [invitation, setInvitation] = useState<VerifiedInvitation | null>(null);
  const [isPasswordStep, setIsPasswordStep] = useState(false);
  const { email, code } = invitation ?? { email: params.email ?? '', code: '' };

  function showPasswordStep(verifiedInvitation: VerifiedInvitation): void {
    setInvitation(verifiedInvitation);
    setIsPasswordStep(true);
  }

  if (invitation === null || !isPasswordStep) {
    return <CodeStep initialValues={{ email, code }} onVerified={showPasswordStep} />;
  }
  return (
    <NewPasswordStep
      position={{ ...FLOW, stepNumber: 2, onBack: () => setIsPasswordStep(false) }}
      email={email}
      heading={`Hola, ${getFirstName(invitation.name)}`}
      instructions={`Elige una contraseña para entrar a ${invitation.agencyName}.`}
      savePassword={(password) => acceptInvitation.mutateAsync({ body: { email, code, password } })}
    />
  );
}

interface CodeStepProps {
  initialValues: { email: string; code: string };
  onVerified: (invitation: VerifiedInvitation) => void;
}

function CodeStep({ initialValues, onVerified }: CodeStepProps): ReactElement {
  const verifyCode = useVerifyInvitationCode();
  const form = useForm({
    schema: invitationCodeSchema,
    initialValues,
    onSubmit: (body) => verifyCode.mutateAsync({ body }),
    onSuccess: (reply, body) => onVerified({ ...reply, ...body }),
  });

  return (
    <AuthStep
      position={{ ...FLOW, stepNumber: 1 }}
      form={form}
      heading="Escribe tu código"
      instructions="Viene en el correo de invitación que te envió tu agencia."
      submitLabel="Continuar"
    >
      <EmailField name="email" label="Correo de la invitación" icon="mail-outline" />
      <CodeField hint="Dura 7 días. Si ya venció, pide a tu agencia que lo reenvíe." />
    </AuthStep>
  );
}
