import { useMutation } from '@tanstack/react-query';

import {
  acceptInvitationMutation,
  requestPasswordResetMutation,
  resetPasswordMutation,
  verifyInvitationCodeMutation,
  verifyResetCodeMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import type { MutationResult } from './results';

export function useRequestPasswordReset(): MutationResult<typeof requestPasswordResetMutation> {
  return useMutation(requestPasswordResetMutation());
}

export function useVerifyResetCode(): MutationResult<typeof verifyResetCodeMutation> {
  return useMutation(verifyResetCodeMutation());
}

export function useResetPassword(): MutationResult<typeof resetPasswordMutation> {
  return useMutation(resetPasswordMutation());
}

export function useVerifyInvitationCode(): MutationResult<typeof verifyInvitationCodeMutation> {
  return useMutation(verifyInvitationCodeMutation());
}

export function useAcceptInvitation(): MutationResult<typeof acceptInvitationMutation> {
  return useMutation(acceptInvitationMutation());
}
