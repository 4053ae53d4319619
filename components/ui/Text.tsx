import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  PixelRatio,
  Platform,
} from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '@/constants/typography';

import { getBaselineCorrection } from './baselineCorrection';
import { type ForegroundColor, useForegroundColor } from './foregroundColor';

/** Large variants scale less, so that a long word still fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: MAX_COMPACT_FONT_SCALE,
  title: MAX_COMPACT_FONT_SCALE,
  subtitle: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  ...textProps
}: TextProps): ReactElement {
  const appearance = { color: useForegroundColor(color), textAlign: align };
  const textStyle = [TYPOGRAPHY[variant], appearance, style];
  const fontScale =
    textProps.allowFontScaling === false
      ? 1
      : Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier);
  return (
    <NativeText
      // React Native translates `aria-live` on a View only.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[textStyle, Platform.OS === 'ios' && getBaselineCorrection(textStyle, fontScale)]}
      {...textProps}
    />
  );
}
