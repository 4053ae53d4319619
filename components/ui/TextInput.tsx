import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import { SIZES, SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { InputBox } from './InputBox';

export interface TextInputProps extends NativeTextInputProps {
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A plain IconButton, set flush with the right edge. */
  trailingControl?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<NativeTextInput>;
}

/** A text input with no label and no form binding. Forms use `form/TextField`. */
export function TextInput({
  icon,
  leading,
  trailing,
  trailingControl,
  isInvalid,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isFocused={isFocused} isInvalid={isInvalid} style={boxStyle}>
      {icon && <Icon name={icon} color="secondaryText" />}
      {leading}
      <NativeTextInput
        placeholderTextColor={colors.secondaryText}
        // Android takes the colour from its theme's `colorAccent`, which `app.config.ts` sets.
        selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
      {Boolean(trailingControl) && <View style={styles.trailingControl}>{trailingControl}</View>}
    </InputBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input - 2,
    padding: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 2 * SIZES.input,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailingControl: { marginRight: -SPACING.md },
}));
