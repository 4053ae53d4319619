import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { SPACING } from '@/constants/spacing';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName; isLoading?: boolean };
  /** Secondary actions, below the main one. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {hint !== undefined && (
          <Text color="secondaryText" align="center">
            {hint}
          </Text>
        )}
      </View>
      {action && <Button size="small" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  texts: { gap: SPACING.xs, maxWidth: '100%' },
});
