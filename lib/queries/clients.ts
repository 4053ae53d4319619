import { useMutation, useQuery } from '@tanstack/react-query';

import type {
  ClientDetail,
  ClientPage,
  DuplicateClient,
  ListClientsData,
  ListDuplicateClientsData,
} from '@/lib/api/generated';
import {
  archiveClientMutation,
  createClientMutation,
  deleteClientMutation,
  getClientOptions,
  listClientsInfiniteOptions,
  listDuplicateClientsOptions,
  restoreClientMutation,
  updateClientMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import type { MutationResult, PagedListResult, QueryResult } from './results';
import { usePagedQuery } from './usePagedQuery';

export type ClientFilters = Omit<NonNullable<ListClientsData['query']>, 'q' | 'cursor'>;
type DuplicateFilters = NonNullable<ListDuplicateClientsData['query']>;

export function useClients(
  searchText: string,
  filters?: ClientFilters,
): PagedListResult<ClientPage> {
  return usePagedQuery({
    ...listClientsInfiniteOptions({ query: { ...filters, q: searchText || undefined } }),
    // Search results would crowd the opened details out of the bounded cache.
    meta: searchText ? undefined : PERSISTED,
  });
}

export function useClient(clientId: string): QueryResult<ClientDetail> {
  return useQuery({ ...getClientOptions({ path: { client_id: clientId } }), meta: PERSISTED });
}

export function useDuplicateClients(filters: DuplicateFilters): QueryResult<DuplicateClient[]> {
  return useQuery({
    ...listDuplicateClientsOptions({ query: filters }),
    select: (page) => page.items,
    enabled: Boolean(filters.phone ?? filters.curp),
  });
}

export function useCreateClient(): MutationResult<typeof createClientMutation> {
  return useMutation(createClientMutation());
}

export function useUpdateClient(): MutationResult<typeof updateClientMutation> {
  return useMutation(updateClientMutation());
}

export function useDeleteClient(): MutationResult<typeof deleteClientMutation> {
  return useMutation(deleteClientMutation());
}

export function useArchiveClient(): MutationResult<typeof archiveClientMutation> {
  return useMutation(archiveClientMutation());
}

export function useRestoreClient(): MutationResult<typeof restoreClientMutation> {
  return useMutation(restoreClientMutation());
}
