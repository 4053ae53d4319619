import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/lib/device/types';

const INPUT_STYLE = {
  height: 48,
  padding: '0 12px',
  border: '1px solid GrayText',
  borderRadius: 12,
  font: '15px Cairo_400Regular',
};

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <input
      type={props.mode}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      aria-label={props.accessibilityLabel}
      style={{ ...INPUT_STYLE, colorScheme: props.colorScheme, accentColor: props.accentColor }}
      onChange={({ target }) => {
        if (target.value !== '' && target.validity.valid) {
          props.onChange(target.value);
        }
      }}
    />
  );
}
