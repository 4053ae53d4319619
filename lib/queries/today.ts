import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type {
  AlertSection,
  AlertSectionName,
  TaskSection,
  TaskSectionName,
  TodayResponse,
  TodayScope,
} from '@/lib/api/generated';
import {
  getTodayOptions,
  listTodayAlertsInfiniteOptions,
  listTodayTasksInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import type { PagedListResult, QueryResult } from './results';
import { usePagedQuery } from './usePagedQuery';

/** Tasks fall due and clients upload while the screen stays open. */
const OVERVIEW_REFETCH_INTERVAL_MS = 60_000;

export function useTodayOverview(
  scope: TodayScope,
  { isVisible }: { isVisible: boolean },
): QueryResult<TodayResponse> {
  const query = useQuery({
    ...getTodayOptions({ query: { scope } }),
    refetchInterval: isVisible && OVERVIEW_REFETCH_INTERVAL_MS,
    meta: PERSISTED,
  });

  // A hidden tab stays mounted, so coming back to it would not refetch.
  const { refetch } = query;
  useEffect(() => {
    if (isVisible) void refetch({ cancelRefetch: false });
  }, [isVisible, refetch]);

  return query;
}

export function useTodayTasks(
  section: TaskSectionName,
  scope: TodayScope,
): PagedListResult<TaskSection> {
  return usePagedQuery({
    ...listTodayTasksInfiniteOptions({ query: { section, scope } }),
    meta: PERSISTED,
  });
}

export function useTodayAlerts(
  section: AlertSectionName,
  scope: TodayScope,
): PagedListResult<AlertSection> {
  return usePagedQuery({
    ...listTodayAlertsInfiniteOptions({ query: { section, scope } }),
    meta: PERSISTED,
  });
}
