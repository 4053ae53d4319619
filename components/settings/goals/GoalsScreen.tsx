import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { SPACING } from '@/constants/spacing';
import type { UserGoalResponse } from '@/lib/api/generated';
import {
  addCalendarMonths,
  type CalendarMonth,
  formatMonth,
  formatMonthName,
  getToday,
  toCalendarMonth,
} from '@/lib/domain/dates';
import { capitalize } from '@/lib/domain/text';
import { useCopyPreviousGoals, useGoals } from '@/lib/queries/goals';

export function GoalsScreen(): ReactElement {
  const [month, setMonth] = useState(() => toCalendarMonth(getToday()));
  const query = useGoals(month);
  return (
    <StackScreen title="Metas" subtitle="Monto por firmar cada mes" onRefresh={query.refetch}>
      <Card style={styles.monthPicker}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Mes anterior"
          onPress={() => setMonth(addCalendarMonths(month, -1))}
        />
        <Text
          variant="heading"
          align="center"
          accessibilityLiveRegion="polite"
          style={styles.monthName}
        >
          {capitalize(formatMonth(month))}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Mes siguiente"
          onPress={() => setMonth(addCalendarMonths(month, 1))}
        />
      </Card>
      <QueryBoundary query={query}>
        {(goals) => <MonthGoals month={month} goals={goals} />}
      </QueryBoundary>
    </StackScreen>
  );
}

interface MonthGoalsProps {
  month: CalendarMonth;
  goals: UserGoalResponse[];
}

function MonthGoals({ month, goals }: MonthGoalsProps): ReactElement {
  const requireOnline = useRequireOnline();
  const copyGoals = useCopyPreviousGoals();
  const totalCents = goals.reduce((sum, goal) => sum + (goal.goalCents ?? 0), 0);
  const canCopy = goals.some((goal) => goal.goalCents === null && goal.previousGoalCents !== null);

  function copyPreviousGoals(): void {
    copyGoals.mutate(
      { path: { month } },
      { onSuccess: () => showToast('Metas copiadas'), onError: showErrorToast },
    );
  }

  return (
    <>
      <HeroCard>
        <Text variant="caption" color="heroSecondaryText">
          Meta de la agencia
        </Text>
        {totalCents > 0 ? (
          <AmountText cents={totalCents} variant="display" color="heroText" />
        ) : (
          <Text variant="display" color="heroText">
            Sin meta
          </Text>
        )}
        <Text variant="caption" color="heroSecondaryText">
          Es la suma de las metas de tu equipo
        </Text>
      </HeroCard>
      <RowGroup>
        {goals.map(({ userId, userName, goalCents }) => (
          <ListRow
            key={userId}
            leading={<Avatar name={userName} />}
            title={userName}
            trailing={
              goalCents === null ? (
                <Badge label="Fijar meta" tone="success" />
              ) : (
                <AmountText cents={goalCents} />
              )
            }
            onPress={() =>
              router.push({ pathname: '/sheets/goal-form', params: { userId, month } })
            }
          />
        ))}
      </RowGroup>
      {canCopy && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={`Copiar las de ${formatMonthName(addCalendarMonths(month, -1))}`}
          isLoading={copyGoals.isPending}
          onPress={requireOnline(copyPreviousGoals)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  monthPicker: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  monthName: { flex: 1 },
});
