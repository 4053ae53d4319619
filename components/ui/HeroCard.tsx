import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HERO_COLORS } from '@/constants/palette';
import { RADII, SPACING } from '@/constants/spacing';

/** The screen's one headline card. Text on it takes `heroText` or `heroSecondaryText`. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient
      colors={HERO_COLORS.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={[styles.arch, styles.outerArch]} />
      <View style={[styles.arch, styles.innerArch]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: HERO_COLORS.border,
    overflow: 'hidden',
  },
  arch: {
    position: 'absolute',
    bottom: -120,
    borderWidth: 1,
    borderColor: HERO_COLORS.arch,
    pointerEvents: 'none',
  },
  outerArch: { top: 9, right: -54, width: 210, borderRadius: 105 },
  innerArch: { top: 30, right: -33, width: 168, borderRadius: 84 },
});
