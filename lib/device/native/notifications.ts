import * as Notifications from 'expo-notifications';

import type { LocalNotification, NotificationsAdapter, PermissionStatus } from '../types';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let pendingUpdate: Promise<unknown> = Promise.resolve();

export const notifications: NotificationsAdapter = {
  async getPermission() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  replaceScheduled: (localNotifications) =>
    enqueueUpdate(async () => {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Promise.all(localNotifications.map(scheduleNotification));
    }),

  clearAll: () =>
    enqueueUpdate(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  subscribeToTaps(listener) {
    const reportTap = (response: Notifications.NotificationResponse | null): void => {
      const href = response?.notification.request.content.data?.href;
      if (typeof href === 'string') {
        Notifications.clearLastNotificationResponse();
        listener(href);
      }
    };
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};

/** Runs updates one at a time, so an earlier one cannot schedule after a later one has cleared. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  const result = pendingUpdate.then(update, update);
  pendingUpdate = result;
  return result;
}

function scheduleNotification(notification: LocalNotification): Promise<string> {
  const { id, title, body, href, triggerAt } = notification;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { href } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

/** Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Recordatorios',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports `denied` before the first prompt, so `canAskAgain` decides. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
