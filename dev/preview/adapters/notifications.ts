import type { NotificationsAdapter, PermissionStatus } from '@/lib/device/types';

import { isPermissionDenied, recordDeviceEvent } from '../deviceEvents';

const PERMISSION_KEY = 'preview.notification-permission';

export const notifications: NotificationsAdapter = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as PermissionStatus | null) ?? 'undetermined',

  async requestPermission() {
    const status = isPermissionDenied('notifications') ? 'denied' : 'granted';
    localStorage.setItem(PERMISSION_KEY, status);
    return status;
  },

  replaceScheduled: async (scheduled) =>
    recordDeviceEvent({ type: 'scheduleNotifications', notifications: scheduled }),

  clearAll: async () => recordDeviceEvent({ type: 'scheduleNotifications', notifications: [] }),

  // The preview delivers no notification, so there is none to tap.
  subscribeToTaps: () => () => {},
};
