import { HERO_COLORS, type Tone } from '@/constants/palette';
import { useTheme } from '@/lib/theme/useTheme';

/** The colours that text and icons may take. */
export type ForegroundColor =
  Tone | 'text' | 'secondaryText' | 'onPrimary' | 'heroText' | 'heroSecondaryText';

export function useForegroundColor(color: ForegroundColor): string {
  const { colors } = useTheme();
  if (color === 'heroText') return HERO_COLORS.text;
  if (color === 'heroSecondaryText') return HERO_COLORS.secondaryText;
  return colors[color];
}
