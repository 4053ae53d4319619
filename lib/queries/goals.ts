import { useMutation, useQuery } from '@tanstack/react-query';

import {
  copyPreviousGoalsMutation,
  deleteGoalMutation,
  listGoalsOptions,
  setGoalMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import type { CalendarMonth } from '@/lib/domain/dates';

import { PERSISTED } from './meta';

export function useGoals(month: CalendarMonth) {
  return useQuery({
    ...listGoalsOptions({ path: { month } }),
    select: (reply) => reply.items,
    meta: PERSISTED,
  });
}

export function useSetGoal() {
  return useMutation(setGoalMutation());
}

export function useDeleteGoal() {
  return useMutation(deleteGoalMutation());
}

export function useCopyPreviousGoals() {
  return useMutation(copyPreviousGoalsMutation());
}
