import { useMutation } from '@tanstack/react-query';

import {
  changeStageMutation,
  correctSigningMutation,
  revertStageMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import type { MutationResult } from './results';

export function useChangeStage(): MutationResult<typeof changeStageMutation> {
  return useMutation(changeStageMutation());
}

export function useRevertStage(): MutationResult<typeof revertStageMutation> {
  return useMutation(revertStageMutation());
}

export function useCorrectSigning(): MutationResult<typeof correctSigningMutation> {
  return useMutation(correctSigningMutation());
}
