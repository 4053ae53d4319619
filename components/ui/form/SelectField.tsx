import type { ReactElement } from 'react';

import { Select, type SelectProps } from '../Select';
import { useFormField } from './useFormField';

interface SelectFieldProps extends Omit<SelectProps<string>, 'value' | 'onChange' | 'error'> {
  name: string;
}

export function SelectField({ name, ...selectProps }: SelectFieldProps): ReactElement {
  const { value, error, setValue } = useFormField<string>(name);
  return <Select value={value} error={error} onChange={setValue} {...selectProps} />;
}
