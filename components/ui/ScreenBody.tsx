import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { OfflineBanner } from './OfflineBanner';
import { useRefreshControl } from './useRefreshControl';

/** The padding that a list needs at its end to clear the tab bar or the home indicator. */
export const BottomPaddingContext = createContext(0);

/** Leaves room for a field's error message between the focused input and the footer. */
const FOCUSED_INPUT_MARGIN = 48;

export interface ScreenBodyProps {
  children: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  /** Turns on pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Pass false when a child, such as PagedList, does the scrolling. */
  isScrollable?: boolean;
}

interface LayoutProps {
  /** Height of whatever floats over the bottom of the screen. Defaults to the safe area inset. */
  bottomInset?: number;
}

/** What every screen has below its header: the offline banner, the content and the footer. */
export function ScreenBody({
  children,
  footer,
  onRefresh,
  isScrollable = true,
  bottomInset,
}: ScreenBodyProps & LayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.lg + (footer ? 0 : (bottomInset ?? insets.bottom));
  const footerPadding = { paddingBottom: insets.bottom + SPACING.md };

  return (
    <>
      <OfflineBanner />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
          extraKeyboardSpace={footer ? -insets.bottom : 0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <BottomPaddingContext value={paddingBottom}>
          <View style={[styles.fill, styles.content]}>{children}</View>
        </BottomPaddingContext>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            style={[styles.footer, footerPadding]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
