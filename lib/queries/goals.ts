import { useMutation, useQuery } from '@tanstack/react-query';

import type { UserGoalResponse } from '@/lib/api/generated';
import {
  copyPreviousGoalsMutation,
  deleteGoalMutation,
  listGoalsOptions,
  setGoalMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import type { CalendarMonth } from '@/lib/domain/dates';

import { PERSISTED } from './meta';
import type { MutationResult, QueryResult } from './results';

export function useGoals(month: CalendarMonth): QueryResult<UserGoalResponse[]> {
  return useQuery({
    ...listGoalsOptions({ path: { month } }),
    select: (reply) => reply.items,
    meta: PERSISTED,
  });
}

export function useSetGoal(): MutationResult<typeof setGoalMutation> {
  return useMutation(setGoalMutation());
}

export function useDeleteGoal(): MutationResult<typeof deleteGoalMutation> {
  return useMutation(deleteGoalMutation());
}

export function useCopyPreviousGoals(): MutationResult<typeof copyPreviousGoalsMutation> {
  return useMutation(copyPreviousGoalsMutation());
}
