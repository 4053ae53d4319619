import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { AmountField } from '@/components/ui/form/AmountField';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { useForm } from '@/components/ui/form/useForm';
import { QuerySheet } from '@/components/ui/QuerySheet';
import type { UserGoalResponse } from '@/lib/api/generated';
import { goalSchema } from '@/lib/domain/agencyForms';
import {
  addCalendarMonths,
  type CalendarMonth,
  formatMonth,
  formatMonthName,
} from '@/lib/domain/dates';
import { formatCents } from '@/lib/domain/money';
import { useDeleteGoal, useGoals, useSetGoal } from '@/lib/queries/goals';

export function GoalSheet(): ReactElement {
  const { userId, month } = useLocalSearchParams<{ userId: string; month: string }>();
  return (
    <QuerySheet title="Meta" query={useGoals(month)}>
      {(goals) => {
        const goal = goals.find((candidate) => candidate.userId === userId);
        return goal ? <GoalForm month={month} goal={goal} /> : <Redirect href="/settings/goals" />;
      }}
    </QuerySheet>
  );
}

function GoalForm({ month, goal }: { month: CalendarMonth; goal: UserGoalResponse }): ReactElement {
  const setGoal = useSetGoal();
  const deleteGoal = useDeleteGoal();
  const path = { user_id: goal.userId, month };
  const previousAmount = goal.previousGoalCents === null ? '' : formatCents(goal.previousGoalCents);
  const form = useForm({
    schema: goalSchema,
    initialValues: { goalCents: goal.goalCents === null ? '' : formatCents(goal.goalCents) },
    onSubmit: async ({ goalCents }) => {
      if (goalCents === null) await deleteGoal.mutateAsync({ path });
      else await setGoal.mutateAsync({ path, body: { goalCents } });
    },
    onSuccess: (_reply, { goalCents }) =>
      closeWithToast(goalCents === null ? 'Quedó sin meta' : 'Meta guardada'),
  });

  return (
    <FormSheet
      form={form}
      title={`Meta de ${formatMonth(month)}`}
      subtitle={goal.userName}
      submitLabel="Guardar meta"
    >
      <AmountField
        name="goalCents"
        label="Monto por firmar"
        hint={goal.goalCents === null ? undefined : 'Déjalo vacío para quitar la meta.'}
        autoFocus
      />
      {previousAmount !== '' && (
        <ChipRow>
          <Chip
            role="button"
            label={`Igual que en ${formatMonthName(addCalendarMonths(month, -1))}: ${previousAmount}`}
            onPress={() => void form.setFieldValue('goalCents', previousAmount)}
          />
        </ChipRow>
      )}
    </FormSheet>
  );
}
