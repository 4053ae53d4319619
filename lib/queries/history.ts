import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type { HistoryPage } from '@/lib/api/generated';
import {
  addCreditNoteMutation,
  listCreditHistoryInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import { cursorPagination } from './pagination';
import type { MutationResult, PagedResult } from './results';

export function useCreditHistory(creditId: string): PagedResult<HistoryPage> {
  return useInfiniteQuery({
    ...listCreditHistoryInfiniteOptions({ path: { credit_id: creditId } }),
    ...cursorPagination,
    meta: PERSISTED,
  });
}

export function useAddCreditNote(): MutationResult<typeof addCreditNoteMutation> {
  return useMutation(addCreditNoteMutation());
}
