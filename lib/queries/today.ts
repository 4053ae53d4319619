import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { AlertSectionName, TaskSectionName, TodayScope } from '@/lib/api/generated';
import {
  getTodayOptions,
  listTodayAlertsInfiniteOptions,
  listTodayTasksInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import { cursorPagination } from './pagination';

/** Tasks fall due and clients upload while the screen stays open. */
const OVERVIEW_REFETCH_INTERVAL_MS = 60_000;

export function useTodayOverview(scope: TodayScope, { isVisible }: { isVisible: boolean }) {
  return useQuery({
    ...getTodayOptions({ query: { scope } }),
    // A tab stays mounted while hidden. Subscribing again refetches, as mounting would.
    subscribed: isVisible,
    refetchInterval: OVERVIEW_REFETCH_INTERVAL_MS,
    meta: PERSISTED,
  });
}

export function useTodayTasks(section: TaskSectionName, scope: TodayScope) {
  return useInfiniteQuery({
    ...listTodayTasksInfiniteOptions({ query: { section, scope } }),
    ...cursorPagination,
    meta: PERSISTED,
  });
}

export function useTodayAlerts(section: AlertSectionName, scope: TodayScope) {
  return useInfiniteQuery({
    ...listTodayAlertsInfiniteOptions({ query: { section, scope } }),
    ...cursorPagination,
    meta: PERSISTED,
  });
}
