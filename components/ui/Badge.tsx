import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useTheme } from '@/lib/theme/useTheme';

import { Text } from './Text';

interface BadgeProps {
  label: string | number;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const tint = { backgroundColor: useTheme().colors.tints[tone] };
  // The outer row keeps the pill at the width of its text inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, tint]}>
        <Text variant="label" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 2, borderRadius: RADII.pill },
});
