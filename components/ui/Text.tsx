import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '@/constants/typography';

import { type ForegroundColor, useForegroundColor } from './foregroundColor';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const appearance = { color: useForegroundColor(color), textAlign: align };
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], appearance, style]}
      {...textProps}
    />
  );
}
