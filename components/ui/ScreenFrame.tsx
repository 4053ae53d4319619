import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

interface ScreenFrameProps {
  children: ReactNode;
  titles?: ReactNode;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Space above the header. Defaults to the safe area inset. */
  topInset?: number;
}

/** The background and the header row that the screen scaffolds share. */
export function ScreenFrame({
  children,
  titles,
  leading,
  actions,
  topInset,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topPadding = { paddingTop: topInset ?? insets.top };
  // An iOS form sheet resizes any scroll view that is its direct child, so this view must not be
  // flattened away.
  return (
    <View collapsable={false} style={[styles.screen, topPadding]}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>{titles}</View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
