import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}
