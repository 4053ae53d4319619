import { useEffect } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';
import type { PermissionStatus } from '@/lib/device/types';

import { useReminderStore } from './reminderStore';

/** Reads the permission without a prompt, and again on each return from the phone's settings. */
export function useReminderPermission(): PermissionStatus | null {
  const { appState, notifications } = useDevice();
  useEffect(() => {
    async function readPermission(): Promise<void> {
      useReminderStore.setState({ permission: await notifications.getPermission() });
    }
    void readPermission();
    return appState.subscribe((isForeground) => isForeground && void readPermission());
  }, [appState, notifications]);
  return useReminderStore((state) => state.permission);
}

export function useRequestReminderPermission(): () => Promise<void> {
  const { notifications } = useDevice();
  return async () => {
    useReminderStore.setState({ permission: await notifications.requestPermission() });
  };
}

/** Returns a function to call once a task or a meeting is saved. The first call asks permission. */
export function useOfferReminders(): () => void {
  const requestPermission = useRequestReminderPermission();
  return () => {
    const { isEnabled, wasOffered } = useReminderStore.getState();
    if (!isEnabled || wasOffered) return;
    useReminderStore.setState({ wasOffered: true });
    void requestPermission();
  };
}
