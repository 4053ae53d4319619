import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/spacing';

import { useBarColors } from './barColors';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 100. A larger value fills the bar. */
  percent: number;
  isOnHero?: boolean;
}

export function ProgressBar({ label, percent, isOnHero = false }: ProgressBarProps): ReactElement {
  const barColors = useBarColors(isOnHero);
  const clampedPercent = Math.min(Math.max(percent, 0), 100);
  const track: ViewStyle = { backgroundColor: barColors.track };
  const fill: ViewStyle = { backgroundColor: barColors.fill, width: `${clampedPercent}%` };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(clampedPercent)}
      style={[styles.bar, track]}
    >
      <View style={[styles.bar, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
});
