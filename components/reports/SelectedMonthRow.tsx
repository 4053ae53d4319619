import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import type { MonthTotal } from '@/lib/api/generated';
import { type CalendarMonth, formatMonth } from '@/lib/domain/dates';
import { capitalize, formatCount } from '@/lib/domain/text';

interface SelectedMonthRowProps {
  total: MonthTotal;
  previousMonth: CalendarMonth | undefined;
  nextMonth: CalendarMonth | undefined;
  onSelectMonth: (month: CalendarMonth | undefined) => void;
  onPress: () => void;
}

/** Twelve bars cannot each be 44 points wide, so full-size arrows also reach every month. */
export function SelectedMonthRow({
  total,
  previousMonth,
  nextMonth,
  onSelectMonth,
  onPress,
}: SelectedMonthRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <Divider />
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Mes anterior"
          disabled={!previousMonth}
          onPress={() => onSelectMonth(previousMonth)}
        />
        <Touchable aria-live="polite" onPress={onPress} style={styles.total}>
          <Text variant="caption" color="secondaryText" align="center">
            {capitalize(formatMonth(total.month))}
          </Text>
          <AmountText cents={total.signedCents} variant="heading" />
          <Text variant="captionStrong" color="success" align="center">
            {formatCount(total.signedCount, 'crédito')}
          </Text>
        </Touchable>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Mes siguiente"
          disabled={!nextMonth}
          onPress={() => onSelectMonth(nextMonth)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  total: { flex: 1, alignItems: 'center', paddingVertical: SPACING.md },
});
