import { useMutation, useQuery } from '@tanstack/react-query';

import type { CreditDetail } from '@/lib/api/generated';
import {
  createCreditMutation,
  getCreditOptions,
  updateCreditMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import type { MutationResult, QueryResult } from './results';

export function useCredit(creditId: string): QueryResult<CreditDetail> {
  return useQuery({ ...getCreditOptions({ path: { credit_id: creditId } }), meta: PERSISTED });
}

export function useCreateCredit(): MutationResult<typeof createCreditMutation> {
  return useMutation(createCreditMutation());
}

export function useUpdateCredit(): MutationResult<typeof updateCreditMutation> {
  return useMutation(updateCreditMutation());
}
