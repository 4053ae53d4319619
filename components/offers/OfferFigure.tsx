import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '@/components/ui/foregroundColor';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

interface OfferFigureProps {
  label: string;
  value: string;
  variant?: 'bodyStrong' | 'subtitle';
  color?: ForegroundColor;
  isLowest?: boolean;
}

export function OfferFigure({
  label,
  value,
  variant = 'bodyStrong',
  color,
  isLowest = false,
}: OfferFigureProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${isLowest ? ', lo más bajo' : ''}`}
    >
      <View style={styles.label}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        {isLowest && <Icon name="star" size={12} color="success" />}
      </View>
      <Text variant={variant} color={isLowest ? 'success' : color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
