import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { type ForegroundColor, useForegroundColor } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'danger',
  text: 'success',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` as the accessible name, where several buttons have the same label. */
  'aria-label'?: string;
  /** Limits the label's scale where the button shares a row, as in a header. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const spinnerColor = useForegroundColor(labelColor);
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={spinnerColor} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <Text
        variant="bodyStrong"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: SIZES.button, borderRadius: RADII.button },
  small: { minHeight: SIZES.touchTarget, borderRadius: RADII.segmentedControl },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.tints.danger },
  text: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
