import { isFuture } from 'date-fns/isFuture';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';
import { useReminders } from '@/lib/queries/reminders';

import { buildNotification } from './buildNotification';
import { useReminderStore } from './reminderStore';
import { useReminderPermission } from './useReminderPermission';

/**
 * Mirrors the server's upcoming reminders as local notifications, and opens the one that is tapped.
 * The list is refetched after every write and on each return to the app. Until it loads, as when
 * the app starts offline, the existing schedule stays.
 */
export function ReminderScheduler(): null {
  const { notifications } = useDevice();
  const isEnabled = useReminderStore((state) => state.isEnabled);
  const isPermitted = useReminderPermission() === 'granted';
  const reminders = useReminders({ isEnabled: isEnabled && isPermitted }).data?.items;

  useEffect(() => {
    if (!isEnabled) {
      void notifications.clearAll();
    } else if (isPermitted && reminders) {
      const upcomingReminders = reminders.filter(({ remindAt }) => isFuture(remindAt));
      void notifications.replaceScheduled(upcomingReminders.map(buildNotification));
    }
  }, [isEnabled, isPermitted, notifications, reminders]);

  useEffect(
    () => notifications.subscribeToTaps((href) => router.navigate(href as Href)),
    [notifications],
  );

  return null;
}
