import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

/** Room for one more field and a button between the focused input and the keyboard. */
const KEYBOARD_MARGIN = 170;

/** The scaffold of a screen with no header, such as sign-in or a full-screen message. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top };
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.xxxl };
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={safeArea}
        contentContainerStyle={[styles.content, bottomPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
}));
