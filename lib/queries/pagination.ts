import type { InfiniteData } from '@tanstack/react-query';

/** Completes the generated `…InfiniteOptions` of any list that replies `{items, nextCursor}`. */
export const cursorPagination = {
  // The generated query function reads an object as extra request options, and `null` breaks it.
  initialPageParam: {} as never,
  getNextPageParam: (page: { nextCursor?: string | null }): string | undefined =>
    page.nextCursor ?? undefined,
  // The generated options declare these two with wrong types, which would corrupt the type of `data`.
  initialData: undefined,
  select: undefined,
};

export function flattenPages<TItem>(data: InfiniteData<{ items: TItem[] }> | undefined): TItem[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
