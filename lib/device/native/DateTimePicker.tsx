import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// No time zone changes its clocks on this day, so every time of day exists on it.
const REFERENCE_DATE = new Date(2001, 0, 15);

interface NativeProps {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/** Converts between wall-clock text and the picker's dates, both in the phone's time zone. */
function toNativeProps({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): NativeProps {
  const parseLimit = (limit: string | undefined): Date | undefined =>
    limit === undefined ? undefined : parse(limit, VALUE_FORMATS.date, REFERENCE_DATE);
  return {
    mode,
    value: parse(value, VALUE_FORMATS[mode], REFERENCE_DATE),
    minimumDate: parseLimit(minimumDate),
    maximumDate: parseLimit(maximumDate),
    onValueChange: (_event, date) => onChange(format(date, VALUE_FORMATS[mode])),
  };
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...toNativeProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale="es-MX"
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}

/** Uses the imperative API, since the component reopens its dialog whenever a callback changes. */
function DialogPicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    const nativeProps = toNativeProps(props);
    DateTimePickerAndroid.open({
      ...nativeProps,
      is24Hour: true,
      positiveButton: { label: 'Aceptar' },
      negativeButton: { label: 'Cancelar' },
      onValueChange: (event, date) => {
        nativeProps.onValueChange(event, date);
        props.onDismiss();
      },
      onDismiss: props.onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);

  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
