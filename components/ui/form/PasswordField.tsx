import { type ReactElement, useState } from 'react';

import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailingControl={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Ocultar contraseña' : 'Mostrar contraseña'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
