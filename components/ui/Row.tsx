import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/spacing';

interface RowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pushes its children to opposite edges, and wraps them instead of truncating when they do not fit. */
export function Row({ children, style }: RowProps): ReactElement {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
