import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchFromApi } from '@/lib/api/client';
import type { TeamResponse, UserResponse } from '@/lib/api/generated';
import {
  cancelInvitationMutation,
  changeUserRoleMutation,
  deactivateUserMutation,
  getTeamOptions,
  inviteUserMutation,
  listUsersOptions,
  reactivateUserMutation,
  reassignClientMutation,
  resendInvitationMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import type { MutationResult, QueryResult } from './results';

/** Deactivating rewrites each of the user's clients and credits, which may be tens of thousands. */
const DEACTIVATION_TIMEOUT_MS = 120_000;

/** Every user of the agency, the deactivated ones included. */
export function useUsers(): QueryResult<UserResponse[]> {
  return useQuery({ ...listUsersOptions(), select: (page) => page.items, meta: PERSISTED });
}

/** The admin's view: seats, users with their client counts, and invitations. */
export function useTeam(): QueryResult<TeamResponse> {
  return useQuery({ ...getTeamOptions(), meta: PERSISTED });
}

export function useInviteUser(): MutationResult<typeof inviteUserMutation> {
  return useMutation(inviteUserMutation());
}

export function useResendInvitation(): MutationResult<typeof resendInvitationMutation> {
  return useMutation(resendInvitationMutation());
}

export function useCancelInvitation(): MutationResult<typeof cancelInvitationMutation> {
  return useMutation(cancelInvitationMutation());
}

export function useChangeUserRole(): MutationResult<typeof changeUserRoleMutation> {
  return useMutation(changeUserRoleMutation());
}

export function useDeactivateUser(): MutationResult<typeof deactivateUserMutation> {
  return useMutation(
    deactivateUserMutation({
      fetch: (request) => fetchFromApi(request as Request, { timeoutMs: DEACTIVATION_TIMEOUT_MS }),
    }),
  );
}

export function useReactivateUser(): MutationResult<typeof reactivateUserMutation> {
  return useMutation(reactivateUserMutation());
}

export function useReassignClient(): MutationResult<typeof reassignClientMutation> {
  return useMutation(reassignClientMutation());
}
