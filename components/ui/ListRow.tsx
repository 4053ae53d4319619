import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import type { ForegroundColor } from './foregroundColor';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The trailing element wraps below the texts rather than leave them narrower than this. */
const MIN_TEXT_WIDTH = 100;

interface ListRowProps {
  title: string;
  titleColor?: ForegroundColor;
  /** A string, or nested `Text` elements for a caption in several colours. */
  caption?: ReactNode;
  /** An IconTile or an Avatar. */
  leading?: ReactNode;
  /** A Badge or an AmountText. A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  /** Controls sit outside the pressable area, so that screen readers reach them separately. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleColor,
  caption,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  onPress,
  disabled,
  'aria-label': accessibleName,
}: ListRowProps): ReactElement {
  const hasChevron = onPress && !disabled && trailing === undefined && !trailingControl;
  const textWidth = { flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() };
  const content = (
    <>
      {Boolean(leading) && <View style={disabled && styles.dimmed}>{leading}</View>}
      <View style={styles.columns}>
        <View style={[styles.texts, textWidth]}>
          <Text variant="bodyStrong" color={titleColor} style={disabled && styles.dimmed}>
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          )}
        </View>
        {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="secondaryText" />}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingControl}
      {onPress ? (
        <Touchable
          aria-label={accessibleName}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailingControl}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: 10,
    // Overrides Touchable's dimming: the caption of a disabled row says why it is disabled.
    opacity: 1,
  },
  dimmed: { opacity: 0.5 },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%' },
});
