import { Children, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/spacing';

/** Leaves the previous chip in view, to show that the row scrolls both ways. */
const SELECTED_CHIP_INSET = 120;

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls sideways from one screen edge to the other, instead of wrapping. */
  isScrollable?: boolean;
  /** The chip that a scrollable row brings into view. */
  selectedIndex?: number;
}

export function ChipRow({
  children,
  isScrollable = false,
  selectedIndex,
}: ChipRowProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const prefersReducedMotion = useReducedMotion();
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const selectedOffset = selectedIndex === undefined ? undefined : chipOffsets[selectedIndex];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollView.current?.scrollTo({
      x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0),
      animated: !prefersReducedMotion,
    });
  }, [selectedOffset, prefersReducedMotion]);

  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {Children.map(
        children,
        (chip, index) =>
          chip && (
            <View
              onLayout={({ nativeEvent: { layout } }) =>
                setChipOffsets((offsets) => ({ ...offsets, [index]: layout.x }))
              }
            >
              {chip}
            </View>
          ),
      )}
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
