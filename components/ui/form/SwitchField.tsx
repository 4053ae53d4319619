import type { ReactElement } from 'react';

import { SwitchRow } from '../SwitchRow';
import { useFormField } from './useFormField';

interface SwitchFieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function SwitchField({ name, label, hint }: SwitchFieldProps): ReactElement {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow title={label} caption={hint} value={value} onValueChange={setValue} />;
}
