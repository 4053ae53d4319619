import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Icon, type IconName } from './Icon';
import { InputBox } from './InputBox';
import { Text } from './Text';

interface PickerBoxProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  isOpen?: boolean;
  isInvalid?: boolean;
}

/** The closed state of a select, date or time input. */
export function PickerBox({
  text,
  placeholder,
  icon,
  isOpen,
  isInvalid,
}: PickerBoxProps): ReactElement {
  return (
    <InputBox isFocused={isOpen} isInvalid={isInvalid}>
      <Text color={text === undefined ? 'secondaryText' : 'text'} style={styles.text}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} />
    </InputBox>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: SPACING.sm },
});
