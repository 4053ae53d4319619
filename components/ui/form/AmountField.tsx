import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { formatAmountInput } from '@/lib/domain/money';

import { Badge } from '../Badge';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

/** Longer text would overflow a 320-point screen at the large size. */
const MAX_LARGE_TEXT_LENGTH = 12;

/** Holds text such as "$2,600,000", which the `amountField` schema turns into centavos. */
export function AmountField(props: TextFieldProps): ReactElement {
  const isLong = useFormField<string>(props.name).value.length > MAX_LARGE_TEXT_LENGTH;
  return (
    <TextField
      keyboardType="decimal-pad"
      placeholder="$0"
      formatText={formatAmountInput}
      leading={<Badge label="MXN" tone="success" />}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      boxStyle={styles.box}
      style={[styles.input, isLong && styles.longInput]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADII.button },
  input: {
    minHeight: SIZES.amountInput - 2,
    textAlign: 'right',
    fontFamily: TYPOGRAPHY.title.fontFamily,
    fontSize: TYPOGRAPHY.title.fontSize,
  },
  longInput: { fontSize: TYPOGRAPHY.heading.fontSize },
});
