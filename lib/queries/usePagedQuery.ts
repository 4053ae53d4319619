import {
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type SkipToken,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { cursorPagination } from './pagination';
import type { PagedListResult } from './results';

/** How many pages a refetch requests on each side of the visible one. */
const MARGIN_PAGE_COUNT = 1;

interface ListPage {
  items: unknown[];
  nextCursor?: string | null;
}

/** The part of the generated `…InfiniteOptions` that the hook reads. */
interface PagedQueryOptions<Page> {
  queryKey: QueryKey;
  queryFn?: SkipToken | ((context: never) => Page | Promise<Page>);
  meta?: QueryMeta;
}

/**
 * The infinite query of a PagedList. TanStack refetches every loaded page in sequence; this hook
 * requests only those around the visible one. Earlier pages keep their cached rows, so the list
 * holds its scroll position, and are refetched on scrolling back. Later pages are dropped.
 */
export function usePagedQuery<Page extends ListPage>({
  queryKey,
  queryFn,
  meta,
}: PagedQueryOptions<Page>): PagedListResult<Page> {
  const queryClient = useQueryClient();
  const visiblePageIndex = useRef(0);
  const stalePageCount = useRef(0);
  const getCachedData = (): InfiniteData<Page> | undefined => queryClient.getQueryData(queryKey);
  if (typeof queryFn !== 'function') throw new Error('queryFn must be a function');

  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey,
    meta,
    queryFn: (context): Page | Promise<Page> => {
      const { pages = [], pageParams = [] } = getCachedData() ?? {};
      const pageIndex = pageParams.indexOf(context.pageParam);
      const cachedPage = pages[pageIndex];
      if (cachedPage?.nextCursor && pageIndex < visiblePageIndex.current - MARGIN_PAGE_COUNT) {
        stalePageCount.current = pageIndex + 1;
        return cachedPage;
      }
      const isFirstPage = typeof context.pageParam !== 'string';
      if (isFirstPage) stalePageCount.current = 0;
      return queryFn(context as never);
    },
    getNextPageParam: (lastPage, pages) => {
      const isRefetching = pages.length < (getCachedData()?.pages.length ?? 0);
      const isPastMargin = pages.length > visiblePageIndex.current + MARGIN_PAGE_COUNT;
      return isRefetching && isPastMargin ? undefined : cursorPagination.getNextPageParam(lastPage);
    },
  });

  function setVisibleIndex(itemIndex: number): void {
    // Every page but the last is full.
    const pageSize = query.data?.pages[0]?.items.length || 1;
    visiblePageIndex.current = Math.floor(itemIndex / pageSize);
    if (visiblePageIndex.current < stalePageCount.current) void query.refetch();
  }

  return { ...query, setVisibleIndex };
}
