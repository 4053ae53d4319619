import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useDevice } from '@/lib/device/DeviceContext';
import { formatLongDate, getNextFullHour, getToday } from '@/lib/domain/dates';
import { capitalize } from '@/lib/domain/text';
import { useTheme } from '@/lib/theme/useTheme';

import { Field, type FieldProps } from '../Field';
import { IconButton } from '../IconButton';
import { PickerBox } from '../PickerBox';
import { Touchable } from '../Touchable';
import { useFormField } from './useFormField';

const LAST_MINUTE_OF_DAY = '23:59';

/** Returns a time that is still ahead today: the current minute would be past once it is saved. */
function getDefaultTime(): string {
  const { date, time } = getNextFullHour(new Date());
  return date === getToday() ? time : LAST_MINUTE_OF_DAY;
}

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Elige la fecha',
    formatValue: (date: string) => capitalize(formatLongDate(date)),
    getDefaultValue: getToday,
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Elige la hora',
    formatValue: (time: string) => time,
    getDefaultValue: getDefaultTime,
  },
} as const;

interface DateTimeFieldProps extends Omit<FieldProps, 'error'> {
  name: string;
  /** The field holds `yyyy-MM-dd` for a date, `HH:mm` for a time, or '' when empty. */
  mode: 'date' | 'time';
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
  isClearable?: boolean;
}

export function DateTimeField({
  name,
  label,
  hint,
  mode,
  placeholder = MODES[mode].placeholder,
  isClearable = false,
  ...dateLimits
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const { colors, scheme } = useTheme();
  const { value, error, setValue } = useFormField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue, getDefaultValue } = MODES[mode];
  const text = value === '' ? undefined : formatValue(value);

  function togglePicker(): void {
    Keyboard.dismiss();
    // An inline picker reports changes only, so the value that it opens on must already be set.
    // Android's dialog reports any confirmed value, and canceling it must leave the field empty.
    if (!isOpen && value === '' && Platform.OS !== 'android') setValue(getDefaultValue());
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    setValue('');
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${text ?? placeholder}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.box}
        >
          <PickerBox
            text={text}
            placeholder={placeholder}
            icon={icon}
            isOpen={isOpen}
            isInvalid={Boolean(error)}
          />
        </Touchable>
        {isClearable && value !== '' && (
          <IconButton icon="close" label={`Quitar ${label.toLowerCase()}`} onPress={clearValue} />
        )}
      </View>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value || getDefaultValue()}
          accessibilityLabel={label}
          colorScheme={scheme}
          accentColor={colors.primary}
          onChange={setValue}
          onDismiss={() => setIsOpen(false)}
          {...dateLimits}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  box: { flex: 1 },
});
