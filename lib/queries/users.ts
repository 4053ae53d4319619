import { useMutation, useQuery } from '@tanstack/react-query';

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

/** Every user of the agency, the deactivated ones included. */
export function useUsers() {
  return useQuery({ ...listUsersOptions(), select: (page) => page.items, meta: PERSISTED });
}

/** The admin's view: seats, users with their client counts, and invitations. */
export function useTeam() {
  return useQuery({ ...getTeamOptions(), meta: PERSISTED });
}

export function useInviteUser() {
  return useMutation(inviteUserMutation());
}

export function useResendInvitation() {
  return useMutation(resendInvitationMutation());
}

export function useCancelInvitation() {
  return useMutation(cancelInvitationMutation());
}

export function useChangeUserRole() {
  return useMutation(changeUserRoleMutation());
}

export function useDeactivateUser() {
  return useMutation(deactivateUserMutation());
}

export function useReactivateUser() {
  return useMutation(reactivateUserMutation());
}

export function useReassignClient() {
  return useMutation(reassignClientMutation());
}
