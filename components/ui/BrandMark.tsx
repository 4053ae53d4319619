import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '@/constants/palette';
import { RADII } from '@/constants/spacing';

/** The doorway arch on its emerald tile. */
export function BrandMark(): ReactElement {
  return (
    <LinearGradient
      colors={BRAND_COLORS.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.tile}
    >
      <View style={styles.arch} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { width: 74, height: 74, borderRadius: RADII.hero, overflow: 'hidden' },
  // The tile clips the lower half of this capsule, which leaves an arch.
  arch: {
    position: 'absolute',
    top: 22,
    left: 20,
    width: 34,
    height: 74,
    borderRadius: 17,
    borderWidth: 5,
    borderColor: BRAND_COLORS.foreground,
  },
});
