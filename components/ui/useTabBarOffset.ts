import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';

/** Returns the distance from the bottom of the screen to the bottom of the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
}
