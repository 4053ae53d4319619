import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PermissionStatus } from '@/lib/device/types';

interface ReminderState {
  isEnabled: boolean;
  /** Whether the app has shown the system prompt of its own accord, which it does only once. */
  wasOffered: boolean;
  /** Null until it is read from the system. */
  permission: PermissionStatus | null;
}

export const useReminderStore = create<ReminderState>()(
  persist((): ReminderState => ({ isEnabled: true, wasOffered: false, permission: null }), {
    name: 'zaguan.reminders',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ isEnabled, wasOffered }) => ({ isEnabled, wasOffered }),
  }),
);
