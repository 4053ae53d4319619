import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Displayed below the control while there is no error. */
  hint?: string;
  error?: string;
}

/** A control with its label above and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      {children}
      {Boolean(error) && (
        <Text role="alert" accessibilityLiveRegion="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
