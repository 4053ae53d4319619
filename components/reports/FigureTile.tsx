import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Card } from '@/components/ui/Card';
import type { ForegroundColor } from '@/components/ui/foregroundColor';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { formatCents } from '@/lib/domain/money';

interface FigureTileProps {
  label: string;
  cents: number;
  color?: ForegroundColor;
  onPress: () => void;
}

export function FigureTile({ label, cents, color, onPress }: FigureTileProps): ReactElement {
  return (
    <Card aria-label={`${label}: ${formatCents(cents)}`} onPress={onPress} style={styles.tile}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <AmountText cents={cents} variant="subtitle" color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a line until an amount needs more room, and then they stack.
  tile: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: 0, paddingVertical: SPACING.md },
});
