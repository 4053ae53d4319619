import type { ReactElement } from 'react';

import { PasswordField } from '@/components/ui/form/PasswordField';
import type { TextFieldProps } from '@/components/ui/form/TextField';
import { MIN_PASSWORD_LENGTH } from '@/lib/domain/fields';

export function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <PasswordField
      label="Contraseña nueva"
      hint={`Al menos ${MIN_PASSWORD_LENGTH} caracteres. Una frase es fácil de recordar.`}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      enterKeyHint="done"
      {...props}
    />
  );
}
