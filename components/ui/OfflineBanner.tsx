import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { useIsOnline } from '@/lib/session/useIsOnline';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" accessibilityLiveRegion="polite">
        Sin conexión
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.tints.warning,
  },
}));
