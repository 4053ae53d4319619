import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

const CIRCLE_SIZE = 24;
const TOUCH_MARGIN = (SIZES.touchTarget - CIRCLE_SIZE) / 2;

interface TaskCheckboxProps {
  label: string;
  isDone: boolean;
  isOverdue: boolean;
  onPress: () => void;
}

export function TaskCheckbox({
  label,
  isDone,
  isOverdue,
  onPress,
}: TaskCheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.circle, isOverdue && styles.overdue, isDone && styles.done]}>
        {isDone && <Icon name="checkmark" size={16} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The circle lines up with the card's padding, and the touch target extends around it.
  touchTarget: { padding: TOUCH_MARGIN, marginLeft: -TOUCH_MARGIN, marginRight: -6 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  overdue: { borderColor: colors.danger },
  done: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
