import { useMutation, useQuery } from '@tanstack/react-query';

import type { AgencyResponse } from '@/lib/api/generated';
import {
  getAgencyOptions,
  updateAgencyMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import type { MutationResult, QueryResult } from './results';

/** Not cached: its form would start from an old copy and overwrite another admin's changes. */
export function useAgency(): QueryResult<AgencyResponse> {
  return useQuery({ ...getAgencyOptions(), gcTime: 0 });
}

export function useUpdateAgency(): MutationResult<typeof updateAgencyMutation> {
  return useMutation(updateAgencyMutation());
}
