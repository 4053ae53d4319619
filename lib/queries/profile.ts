import { useMutation } from '@tanstack/react-query';

import {
  changePasswordMutation,
  updateProfileMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDevice } from '@/lib/device/DeviceContext';
import { updateSessionUser } from '@/lib/session/lifecycle';

import { READ_ONLY } from './meta';
import type { MutationResult } from './results';

export function useUpdateProfile(): MutationResult<typeof updateProfileMutation> {
  const device = useDevice();
  return useMutation({
    ...updateProfileMutation(),
    onSuccess: (profile) => updateSessionUser(device, profile),
  });
}

export function useChangePassword(): MutationResult<typeof changePasswordMutation> {
  return useMutation({ ...changePasswordMutation(), meta: READ_ONLY });
}
