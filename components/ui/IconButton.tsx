import type { ReactElement } from 'react';

import { RADII, SIZES } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import type { ForegroundColor } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It is not displayed. */
  label: string;
  onPress: () => void;
  /** `plain` has no circle, for use inside rows and fields. */
  variant?: 'outlined' | 'plain';
  color?: ForegroundColor;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'plain' ? 'secondaryText' : 'text',
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outlined' && styles.outlined]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
