import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Field, type FieldProps } from '../Field';
import type { Option } from '../option';
import { useFormField } from './useFormField';

interface ChipsFieldProps<Value> extends Omit<FieldProps, 'error'> {
  name: string;
  options: readonly Option<Value>[];
}

/** One choice among a few short options. */
export function ChipsField<Value extends string | number>({
  name,
  options,
  label,
  hint,
}: ChipsFieldProps<Value>): ReactElement {
  const { value, error, setValue } = useFormField<Value>(name);
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label}>
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => setValue(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
