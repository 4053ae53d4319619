import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { signIn, signOut, type SignInData } from '@/lib/api/generated';
import { getProfileOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useDevice } from '@/lib/device/DeviceContext';
import { endSession, startSession, updateSessionUser } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/useSession';

import { READ_ONLY } from './meta';

const SIGN_OUT_TIMEOUT_MS = 3_000;

type SignInVariables = Pick<SignInData, 'body'>;

export function useSignIn(): UseMutationResult<void, unknown, SignInVariables> {
  const device = useDevice();
  return useMutation({
    mutationFn: async ({ body }: SignInVariables) => {
      const { data } = await signIn({ body, throwOnError: true });
      await startSession(device, data);
    },
    meta: READ_ONLY,
  });
}

/** Ends the session on the phone even when the server cannot be told. */
export function useSignOut(): UseMutationResult<void, unknown, void> {
  const device = useDevice();
  return useMutation({
    mutationFn: async () => {
      await signOut({ signal: AbortSignal.timeout(SIGN_OUT_TIMEOUT_MS), throwOnError: false });
      await endSession(device);
    },
    meta: READ_ONLY,
  });
}

/** Keeps the session's user in step with the server, where an admin may change the role. */
export function useSessionUserSync(): void {
  const device = useDevice();
  const queryClient = useQueryClient();
  const isSignedIn = useSession((state) => state.user !== null);
  const { data: profile } = useQuery({ ...getProfileOptions(), enabled: isSignedIn });

  useEffect(() => {
    if (profile === undefined) return;
    // A demoted admin's cache holds colleagues' clients, which would stay readable offline.
    if (profile.role !== useSession.getState().user?.role) {
      queryClient.removeQueries({ type: 'inactive' });
      void queryClient.invalidateQueries();
    }
    void updateSessionUser(device, profile);
  }, [device, profile, queryClient]);
}
