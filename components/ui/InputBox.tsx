import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

interface InputBoxProps {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The inset box that every input is drawn in. */
export function InputBox({ children, isFocused, isInvalid, style }: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.input,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
