import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type {
  CommissionResponse,
  DefaultSplitResponse,
  ParticipantResponse,
} from '@/lib/api/generated';
import {
  getCreditOptions,
  getDefaultSplitOptions,
  listCommissionParticipantsOptions,
  markCommissionCollectedMutation,
  replaceCommissionSharesMutation,
  replaceDefaultSplitMutation,
  setCommissionRateMutation,
  undoCommissionCollectionMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import type { MutationResult, QueryResult } from './results';

/** Every user of the agency, deactivated ones included, since they keep their signed credits. */
export function useParticipants(): QueryResult<ParticipantResponse[]> {
  return useQuery({ ...listCommissionParticipantsOptions(), meta: PERSISTED });
}

export function useDefaultSplit(): QueryResult<DefaultSplitResponse> {
  return useQuery({ ...getDefaultSplitOptions(), meta: PERSISTED });
}

export function useReplaceDefaultSplit(): MutationResult<typeof replaceDefaultSplitMutation> {
  return useMutation(replaceDefaultSplitMutation());
}

export function useReplaceShares(): MutationResult<typeof replaceCommissionSharesMutation> {
  return useMutation({ ...replaceCommissionSharesMutation(), onSuccess: useCacheCommission() });
}

export function useSetCommissionRate(): MutationResult<typeof setCommissionRateMutation> {
  return useMutation({ ...setCommissionRateMutation(), onSuccess: useCacheCommission() });
}

export function useMarkCollected(): MutationResult<typeof markCommissionCollectedMutation> {
  return useMutation({ ...markCommissionCollectedMutation(), onSuccess: useCacheCommission() });
}

export function useUndoCollection(): MutationResult<typeof undoCommissionCollectionMutation> {
  return useMutation({ ...undoCommissionCollectionMutation(), onSuccess: useCacheCommission() });
}

type CacheCommission = (
  commission: CommissionResponse,
  variables: { path: { credit_id: string } },
) => void;

/** Writes the reply into the cached credit, so that the old amounts never show after a save. */
function useCacheCommission(): CacheCommission {
  const queryClient = useQueryClient();
  return (commission, { path }) => {
    queryClient.setQueryData(
      getCreditOptions({ path }).queryKey,
      (credit) => credit && { ...credit, commission },
    );
  };
}
