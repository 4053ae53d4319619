import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { MonthTotal } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/DeviceContext';
import { type CalendarMonth, formatMonth, formatMonthName } from '@/lib/domain/dates';
import { formatCents } from '@/lib/domain/money';
import { capitalize, formatCount } from '@/lib/domain/text';
import { useTheme } from '@/lib/theme/useTheme';

const BAR_AREA_HEIGHT = 92;
const BAR_GAP = 7;
const BAR_RADIUS = 6;
const EMPTY_BAR_HEIGHT = 4;
/** The space that BarChart always leaves above its tallest bar. */
const CHART_TOP_PADDING = 10;

interface MonthlyChartProps {
  months: MonthTotal[];
  isHighlighted: (month: CalendarMonth) => boolean;
  onMonthPress: (month: CalendarMonth) => void;
}

/**
 * The library's bars have no accessible name, and an empty month would be too short to tap. So it
 * only draws, and a full-height button lies over each bar.
 */
export function MonthlyChart({
  months,
  isHighlighted,
  onMonthPress,
}: MonthlyChartProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const [width, setWidth] = useState(0);

  const bars = months.map(({ month, signedCents }) => {
    const mutedColor = signedCents > 0 ? colors.primaryMuted : colors.border;
    return { value: signedCents, frontColor: isHighlighted(month) ? colors.primary : mutedColor };
  });

  function selectMonth(month: CalendarMonth): void {
    haptics.play('selection');
    onMonthPress(month);
  }

  return (
    <View
      role="group"
      aria-label="Gráfica del monto firmado en 12 meses"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View aria-hidden style={styles.bars}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={BAR_AREA_HEIGHT}
            maxValue={Math.max(1, ...bars.map((bar) => bar.value))}
            minHeight={EMPTY_BAR_HEIGHT}
            barWidth={width / bars.length - BAR_GAP}
            barBorderRadius={BAR_RADIUS}
            spacing={BAR_GAP}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            hideYAxisText
            disablePress
            disableScroll
          />
        )}
      </View>
      {months.map(({ month, signedCents, signedCount }) => (
        <Touchable
          key={month}
          aria-label={`${capitalize(formatMonth(month))}: ${formatCents(signedCents)}, ${formatCount(signedCount, 'crédito')}`}
          onPress={() => selectMonth(month)}
          style={styles.column}
        >
          <Text
            variant="label"
            color={isHighlighted(month) ? 'success' : 'secondaryText'}
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatMonthName(month).charAt(0).toUpperCase()}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: SPACING.xs, marginHorizontal: -BAR_GAP / 2 },
  bars: {
    position: 'absolute',
    top: -CHART_TOP_PADDING,
    left: BAR_GAP / 2,
    right: 0,
    height: CHART_TOP_PADDING + BAR_AREA_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  column: { flex: 1, paddingTop: BAR_AREA_HEIGHT + SPACING.xs },
});
