import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { formatCents } from '@/lib/domain/money';

import { Text, type TextProps } from './Text';

/** Width of one of Cairo's bold digits, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.56;
/** Side padding of the screen and of a card, on both sides. */
const HORIZONTAL_PADDING = 76;

interface AmountTextProps extends Omit<TextProps, 'children' | 'numberOfLines'> {
  cents: number;
}

/** An amount in full on one line. It never truncates: the font shrinks until it fits a card. */
export function AmountText({
  cents,
  variant = 'bodyStrong',
  style,
  ...textProps
}: AmountTextProps): ReactElement {
  const { width } = useWindowDimensions();
  const text = formatCents(cents);
  const maxFontSize = Math.floor((width - HORIZONTAL_PADDING) / (text.length * DIGIT_WIDTH_RATIO));
  const fittedSize = { fontSize: Math.min(TYPOGRAPHY[variant].fontSize, maxFontSize) };
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, maxFontSize / fittedSize.fontSize)}
      style={[styles.amount, fittedSize, style]}
      {...textProps}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
