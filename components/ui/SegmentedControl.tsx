import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useDevice } from '@/lib/device/DeviceContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the whole control. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useDevice();

  function selectValue(selectedValue: Value): void {
    haptics.play('selection');
    onChange(selectedValue);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.segmentedControl,
    backgroundColor: colors.inset,
  },
  touchTarget: { flexGrow: 1, minWidth: SIZES.touchTarget, paddingVertical: SPACING.xs },
  segment: {
    minHeight: SIZES.touchTarget - 2 * SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.segmentedControl - SPACING.xs,
  },
  selected: { backgroundColor: colors.primary },
}));
