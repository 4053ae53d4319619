import { useMutation, useQuery } from '@tanstack/react-query';

import type { BankResponse } from '@/lib/api/generated';
import {
  createBankMutation,
  deleteBankMutation,
  listBanksOptions,
  updateBankMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import type { MutationResult, QueryResult } from './results';

/** Every bank of the agency, the deactivated ones included. */
export function useBanks(): QueryResult<BankResponse[]> {
  return useQuery({ ...listBanksOptions(), select: (page) => page.items, meta: PERSISTED });
}

export function useCreateBank(): MutationResult<typeof createBankMutation> {
  return useMutation(createBankMutation());
}

export function useUpdateBank(): MutationResult<typeof updateBankMutation> {
  return useMutation(updateBankMutation());
}

export function useDeleteBank(): MutationResult<typeof deleteBankMutation> {
  return useMutation(deleteBankMutation());
}
