import type { ReactElement } from 'react';

import { Field, type FieldProps } from '../Field';
import { TextInput, type TextInputProps } from '../TextInput';
import { useFormField } from './useFormField';

export interface TextFieldProps
  extends Omit<FieldProps, 'error'>, Omit<TextInputProps, 'value' | 'onChangeText'> {
  name: string;
  /** Rewrites the text after each edit. */
  formatText?: (text: string, previousText: string) => string;
}

export function TextField({
  name,
  label,
  hint,
  formatText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={(text) => setValue(formatText ? formatText(text, value) : text)}
        onBlur={(event) => {
          // An empty field is reported on submit, not when the user merely passes through it.
          if (value !== '') markTouched();
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </Field>
  );
}
