import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { useDevice } from '@/lib/device/DeviceContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` for a shortcut. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useDevice();
  const color = isSelected ? 'success' : 'secondaryText';

  function handlePress(): void {
    haptics.play('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="chip" color={color} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: SIZES.touchTarget, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.tints.success,
  },
  label: { flexShrink: 1 },
}));
