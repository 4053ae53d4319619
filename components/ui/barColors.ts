import { HERO_COLORS } from '@/constants/palette';
import { useTheme } from '@/lib/theme/useTheme';

interface BarColors {
  fill: string;
  track: string;
}

export function useBarColors(isOnHero: boolean): BarColors {
  const { colors } = useTheme();
  return isOnHero ? HERO_COLORS : { fill: colors.primary, track: colors.border };
}
