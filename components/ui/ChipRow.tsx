import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls sideways from one screen edge to the other, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipRow({ children, isScrollable = false }: ChipRowProps): ReactElement {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
