import { useMutation, useQuery } from '@tanstack/react-query';

import type { DefaultSplitResponse, ParticipantResponse } from '@/lib/api/generated';
import {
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
  return useMutation(replaceCommissionSharesMutation());
}

export function useSetCommissionRate(): MutationResult<typeof setCommissionRateMutation> {
  return useMutation(setCommissionRateMutation());
}

export function useMarkCollected(): MutationResult<typeof markCommissionCollectedMutation> {
  return useMutation(markCommissionCollectedMutation());
}

export function useUndoCollection(): MutationResult<typeof undoCommissionCollectionMutation> {
  return useMutation(undoCommissionCollectionMutation());
}
