import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createBankMutation,
  deleteBankMutation,
  listBanksOptions,
  updateBankMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';

/** Every bank of the agency, the deactivated ones included. */
export function useBanks() {
  return useQuery({ ...listBanksOptions(), select: (page) => page.items, meta: PERSISTED });
}

export function useCreateBank() {
  return useMutation(createBankMutation());
}

export function useUpdateBank() {
  return useMutation(updateBankMutation());
}

export function useDeleteBank() {
  return useMutation(deleteBankMutation());
}
