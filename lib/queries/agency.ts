import { useMutation, useQuery } from '@tanstack/react-query';

import {
  getAgencyOptions,
  updateAgencyMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';

export function useAgency() {
  return useQuery({ ...getAgencyOptions(), meta: PERSISTED });
}

export function useUpdateAgency() {
  return useMutation(updateAgencyMutation());
}
