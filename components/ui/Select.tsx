import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { TYPOGRAPHY } from '@/constants/typography';
import { useDevice } from '@/lib/device/DeviceContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import type { Option } from './option';
import { PickerBox } from './PickerBox';
import { Touchable } from './Touchable';

export interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  /** A value that matches no option, such as '', displays the placeholder. */
  value: string;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** The platform's picker: a wheel in a bottom sheet on iOS, and a dialog on Android. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Elige una opción',
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(selectedValue: string): void {
    const option = options.find((candidate) => candidate.value === selectedValue);
    if (!option) return;
    haptics.play('selection');
    onChange(option.value);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const box = (
    <PickerBox
      text={selectedLabel}
      placeholder={placeholder}
      icon="chevron-down"
      isInvalid={Boolean(error)}
    />
  );
  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedLabel === undefined ? '' : value}
      onValueChange={selectValue}
      style={Platform.OS !== 'ios' && styles.coveredPicker}
      itemStyle={styles.wheelItem}
    >
      {selectedLabel === undefined && <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    // The closed picker cannot take the app's font, so the box covers it and lets touches through.
    // A transparent picker would be skipped by TalkBack.
    return (
      <Field {...fieldProps}>
        <View>
          {picker}
          <View aria-hidden style={styles.cover}>
            {box}
          </View>
        </View>
      </Field>
    );
  }

  return (
    <Field {...fieldProps}>
      <Touchable aria-label={label} aria-valuetext={selectedLabel} onPress={openSheet}>
        {box}
      </Touchable>
      <BottomSheet title={label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {picker}
        <Button label="Listo" onPress={() => setIsOpen(false)} />
      </BottomSheet>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  coveredPicker: {
    ...StyleSheet.absoluteFill,
    height: '100%',
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  cover: { pointerEvents: 'none' },
  wheelItem: { color: colors.text, fontSize: TYPOGRAPHY.subtitle.fontSize },
}));
