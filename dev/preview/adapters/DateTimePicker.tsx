import type { ReactElement } from 'react';

import { PALETTES } from '@/constants/palette';
import type { DateTimePickerProps } from '@/lib/device/types';

const INPUT_STYLE = {
  height: 48,
  padding: '0 12px',
  borderRadius: 12,
  font: '15px Cairo_400Regular',
};

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const colors = PALETTES[props.colorScheme];
  return (
    <input
      type={props.mode}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      aria-label={props.accessibilityLabel}
      style={{
        ...INPUT_STYLE,
        border: `1px solid ${colors.border}`,
        outlineColor: props.accentColor,
        background: colors.inset,
        color: colors.text,
        colorScheme: props.colorScheme,
      }}
      onChange={({ target }) => {
        if (target.value !== '' && target.validity.valid) {
          props.onChange(target.value);
        }
      }}
    />
  );
}
