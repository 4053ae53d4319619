import { type ReactElement, useState } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ReportSummary } from '@/lib/api/generated';
import { type CalendarMonth, getMonthRange } from '@/lib/domain/dates';
import { formatCents } from '@/lib/domain/money';
import { formatPeriod, isMonthInPeriod, type ReportPeriod } from '@/lib/domain/reportPeriod';
import { formatCount } from '@/lib/domain/text';

import { MonthlyChart } from './MonthlyChart';
import { SelectedMonthRow } from './SelectedMonthRow';

interface SignedCardProps {
  summary: ReportSummary;
  onOpenCredits: (period: ReportPeriod) => void;
}

/** The period's signed amount over the chart. Tapping a bar adds a row with that month's amount. */
export function SignedCard({ summary, onOpenCredits }: SignedCardProps): ReactElement {
  const [selectedMonth, setSelectedMonth] = useState<CalendarMonth>();
  const { startDate, endDate, signedCents, signedCount, months } = summary;
  const selectedIndex = months.findIndex(({ month }) => month === selectedMonth);
  const selectedTotal = months[selectedIndex];
  const label = `Firmado ${formatPeriod(summary)}`;
  const countLabel = formatCount(signedCount, 'crédito');

  return (
    <Card>
      <Touchable
        aria-label={`${label}: ${formatCents(signedCents)}, ${countLabel}`}
        onPress={() => onOpenCredits({ startDate, endDate })}
      >
        <Row>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Badge label={countLabel} tone={signedCount > 0 ? 'success' : 'neutral'} />
        </Row>
        <AmountText cents={signedCents} variant="display" />
      </Touchable>
      <MonthlyChart
        months={months}
        isHighlighted={(month) =>
          selectedTotal ? month === selectedMonth : isMonthInPeriod(month, summary)
        }
        onMonthPress={(month) => setSelectedMonth(month === selectedMonth ? undefined : month)}
      />
      {selectedTotal && (
        <SelectedMonthRow
          total={selectedTotal}
          previousMonth={months[selectedIndex - 1]?.month}
          nextMonth={months[selectedIndex + 1]?.month}
          onSelectMonth={setSelectedMonth}
          onPress={() => onOpenCredits(getMonthRange(selectedTotal.month))}
        />
      )}
    </Card>
  );
}
