import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/form/TextField';
import { SIZES } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { CODE_LENGTH } from '@/lib/domain/accountForms';

export function CodeField(props: Omit<TextFieldProps, 'name' | 'label'>): ReactElement {
  return (
    <TextField
      name="code"
      label={`Código de ${CODE_LENGTH} dígitos`}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.amountInput - 2,
    textAlign: 'center',
    letterSpacing: 6,
    fontFamily: TYPOGRAPHY.title.fontFamily,
    fontSize: TYPOGRAPHY.title.fontSize,
  },
});
