import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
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
import { cursorPagination } from './pagination';
import type { PagedResult, QueryResult } from './results';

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
): PagedResult<TaskSection> {
  return useInfiniteQuery({
    ...listTodayTasksInfiniteOptions({ query: { section, scope } }),
    ...cursorPagination,
    meta: PERSISTED,
  });
}

export function useTodayAlerts(
  section: AlertSectionName,
  scope: TodayScope,
): PagedResult<AlertSection> {
  return useInfiniteQuery({
    ...listTodayAlertsInfiniteOptions({ query: { section, scope } }),
    ...cursorPagination,
    meta: PERSISTED,
  });
}
