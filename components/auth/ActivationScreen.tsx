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
  const acceptInvitation = useAcceptInvitation();
  const [invitation, setInvitation] = useState<VerifiedInvitation | null>(null);
  if (invitation === null) return <CodeStep onVerified={setInvitation} />;

  const { email, code, name, agencyName } = invitation;
  return (
    <NewPasswordStep
      position={{ ...FLOW, stepNumber: 2, onBack: () => setInvitation(null) }}
      email={email}
      heading={`Hola, ${getFirstName(name)}`}
      instructions={`Elige una contraseña para entrar a ${agencyName}.`}
      savePassword={(password) => acceptInvitation.mutateAsync({ body: { email, code, password } })}
    />
  );
}

interface CodeStepProps {
  onVerified: (invitation: VerifiedInvitation) => void;
}

function CodeStep({ onVerified }: CodeStepProps): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const verifyCode = useVerifyInvitationCode();
  const form = useForm({
    schema: invitationCodeSchema,
    initialValues: { email, code: '' },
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
      <CodeField hint="Vale 7 días. Si venció, pide a tu agencia que lo reenvíe." />
    </AuthStep>
  );
}
