import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';

import { useBarColors } from './barColors';

interface StepBarProps {
  /** The accessible name. */
  label: string;
  stepCount: number;
  completedCount: number;
  isOnHero?: boolean;
}

export function StepBar({
  label,
  stepCount,
  completedCount,
  isOnHero = false,
}: StepBarProps): ReactElement {
  const barColors = useBarColors(isOnHero);
  const completed = { backgroundColor: barColors.fill };
  const pending = { backgroundColor: barColors.track };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
      aria-valuetext={`${completedCount} de ${stepCount}`}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < completedCount ? completed : pending]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs, marginVertical: SPACING.xs },
  step: { flex: 1, height: 6, borderRadius: RADII.pill },
});
