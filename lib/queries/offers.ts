import { useMutation, useQuery } from '@tanstack/react-query';

import type { OfferResponse } from '@/lib/api/generated';
import {
  chooseOfferMutation,
  deleteOfferMutation,
  listOffersOptions,
  saveOfferMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import type { MutationResult, QueryResult } from './results';

export function useOffers(creditId: string): QueryResult<OfferResponse[]> {
  return useQuery({ ...listOffersOptions({ path: { credit_id: creditId } }), meta: PERSISTED });
}

export function useSaveOffer(): MutationResult<typeof saveOfferMutation> {
  return useMutation(saveOfferMutation());
}

export function useDeleteOffer(): MutationResult<typeof deleteOfferMutation> {
  return useMutation(deleteOfferMutation());
}

export function useChooseOffer(): MutationResult<typeof chooseOfferMutation> {
  return useMutation(chooseOfferMutation());
}
