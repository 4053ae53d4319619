import type { ReactElement } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { GoalProgress } from '@/lib/api/generated';
import {
  type CalendarMonth,
  countDaysBetween,
  formatMonthName,
  getMonthRange,
  getToday,
} from '@/lib/domain/dates';
import { formatCents } from '@/lib/domain/money';
import { formatCount, pluralize } from '@/lib/domain/text';

interface GoalCardProps {
  goal: GoalProgress;
  /** The month that `goal` describes. Offline, it may have ended already. */
  month: CalendarMonth;
}

export function GoalCard({ goal, month }: GoalCardProps): ReactElement {
  const { signedCents, goalCents, progressPct } = goal;
  return (
    <HeroCard>
      <Row>
        <Text variant="caption" color="heroSecondaryText">
          Firmado en {formatMonthName(month)}
        </Text>
        {progressPct !== null && (
          <Text variant="subtitle" color="heroText">
            {progressPct.toLocaleString('es-MX')}%
          </Text>
        )}
      </Row>
      <AmountText cents={signedCents} variant="display" color="heroText" />
      {progressPct !== null && (
        <ProgressBar isOnHero label="Avance de la meta" percent={progressPct} />
      )}
      <Row>
        <Text variant="caption" color="heroSecondaryText">
          {goalCents === null ? 'Sin meta' : `Meta ${formatCents(goalCents)}`}
        </Text>
        <Text variant="caption" color="heroSecondaryText">
          {formatRemainingDays(month)}
        </Text>
      </Row>
    </HeroCard>
  );
}

function formatRemainingDays(month: CalendarMonth): string {
  const dayCount = countDaysBetween(getToday(), getMonthRange(month).endDate);
  if (dayCount < 0) return 'Mes cerrado';
  if (dayCount === 0) return 'Último día';
  return `${pluralize(dayCount, 'Queda', 'Quedan')} ${formatCount(dayCount, 'día')}`;
}
