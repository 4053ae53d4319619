import { useMutation, useQuery } from '@tanstack/react-query';

import type { AgencyResponse } from '@/lib/api/generated';
import {
  getAgencyOptions,
  updateAgencyMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import type { MutationResult, QueryResult } from './results';

export function useAgency(): QueryResult<AgencyResponse> {
  return useQuery({ ...getAgencyOptions(), meta: PERSISTED });
}

export function useUpdateAgency(): MutationResult<typeof updateAgencyMutation> {
  return useMutation(updateAgencyMutation());
}
