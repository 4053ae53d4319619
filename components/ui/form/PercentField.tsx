import type { ReactElement } from 'react';

import { NumberField } from './NumberField';
import type { TextFieldProps } from './TextField';

export function PercentField(props: TextFieldProps): ReactElement {
  return <NumberField unit="%" allowsDecimals {...props} />;
}
