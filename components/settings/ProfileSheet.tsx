import type { ReactElement } from 'react';

import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { profileSchema } from '@/lib/domain/accountForms';
import { formatPhone } from '@/lib/domain/phone';
import { useUpdateProfile } from '@/lib/queries/profile';
import { useCurrentUser } from '@/lib/session/useSession';

export function ProfileSheet(): ReactElement {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    schema: profileSchema,
    initialValues: { name: user.name, phone: formatPhone(user.phone ?? '') },
    onSubmit: (body) => updateProfile.mutateAsync({ body }),
    onSuccess: () => closeWithToast('Perfil guardado'),
  });

  return (
    <FormSheet form={form} title="Tu perfil" subtitle={user.email} submitLabel="Guardar perfil">
      <TextField name="name" label="Nombre" autoCapitalize="words" autoComplete="name" />
      <TextField
        name="phone"
        label="WhatsApp (opcional)"
        hint="Tus clientes te escriben a este número desde su liga."
        icon="logo-whatsapp"
        placeholder="10 dígitos"
        keyboardType="phone-pad"
        autoComplete="tel"
      />
    </FormSheet>
  );
}
