import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
