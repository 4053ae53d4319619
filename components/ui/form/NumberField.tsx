import type { ReactElement } from 'react';

import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  /** Displayed after the number: "%", "años", "días". */
  unit: string;
  allowsDecimals?: boolean;
}

/** Holds the number as text, which the form's schema parses. */
export function NumberField({ unit, allowsDecimals, ...props }: NumberFieldProps): ReactElement {
  return (
    <TextField
      keyboardType={allowsDecimals ? 'decimal-pad' : 'number-pad'}
      trailing={<Text color="secondaryText">{unit}</Text>}
      {...props}
    />
  );
}
