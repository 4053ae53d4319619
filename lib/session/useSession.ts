import { useState } from 'react';
import { create } from 'zustand';

import type { GetProfileResponse } from '@/lib/api/generated';

export type SessionUser = GetProfileResponse;

interface SessionState {
  token: string | null;
  user: SessionUser | null;
  expiresAt: string | null;
  /** Whether the last session ended without the user signing out. */
  hasExpired: boolean;
}

export const SIGNED_OUT_STATE: SessionState = {
  token: null,
  user: null,
  expiresAt: null,
  hasExpired: false,
};

/** The signed-in state. Only `lifecycle.ts` writes to it. */
export const useSession = create<SessionState>(() => SIGNED_OUT_STATE);

/** Returns the user of a signed-in screen, also while that screen animates out after sign-out. */
export function useCurrentUser(): SessionUser {
  const user = useSession((state) => state.user);
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (currentUser === null) {
    throw new Error('useCurrentUser was called with no session');
  }
  return currentUser;
}

export function useIsAdmin(): boolean {
  return useSession((state) => state.user?.role === 'admin');
}
