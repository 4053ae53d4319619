import { useMutation } from '@tanstack/react-query';

import {
  acceptInvitationMutation,
  requestPasswordResetMutation,
  resetPasswordMutation,
  verifyInvitationCodeMutation,
  verifyResetCodeMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

export function useRequestPasswordReset() {
  return useMutation(requestPasswordResetMutation());
}

export function useVerifyResetCode() {
  return useMutation(verifyResetCodeMutation());
}

export function useResetPassword() {
  return useMutation(resetPasswordMutation());
}

export function useVerifyInvitationCode() {
  return useMutation(verifyInvitationCodeMutation());
}

export function useAcceptInvitation() {
  return useMutation(acceptInvitationMutation());
}
