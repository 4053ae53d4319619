import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface LockState {
  /** The users who turned the lock on, on this phone. It outlives their sessions. */
  enabledUserIds: string[];
  /** Whether the user has proved who they are since the launch or the last long absence. */
  isAuthenticated: boolean;
  isHydrated: boolean;
}

export const useLockStore = create<LockState>()(
  persist((): LockState => ({ enabledUserIds: [], isAuthenticated: false, isHydrated: false }), {
    name: 'biometric-lock',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ enabledUserIds }) => ({ enabledUserIds }),
    onRehydrateStorage: () => (): void => {
      useLockStore.setState({ isHydrated: true });
    },
  }),
);

export function useIsLockEnabled(userId: string | undefined): boolean {
  return useLockStore((state) => userId !== undefined && state.enabledUserIds.includes(userId));
}

export function setLockEnabled(userId: string, isEnabled: boolean): void {
  useLockStore.setState(({ enabledUserIds }) => {
    const otherUserIds = enabledUserIds.filter((enabledUserId) => enabledUserId !== userId);
    return { enabledUserIds: isEnabled ? [...otherUserIds, userId] : otherUserIds };
  });
}

export function setAuthenticated(isAuthenticated: boolean): void {
  useLockStore.setState({ isAuthenticated });
}
