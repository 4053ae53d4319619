import * as Notifications from 'expo-notifications';

import { notifications } from '@/lib/device/native/notifications';

const mockScheduled = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockScheduled.set(request.identifier, request),
  cancelAllScheduledNotificationsAsync: async () => mockScheduled.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const mockedModule = jest.mocked(Notifications);

function buildNotification(id) {
  return { id, title: 'Tarea', body: '', href: '/credits/1', triggerAt: new Date('2027-01-21') };
}

function buildTapResponse(href) {
  return { notification: { request: { content: { data: { href } } } } } as never;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedStatus) => {
  mockedModule.getPermissionsAsync.mockResolvedValue(permission as never);

  expect(await notifications.getPermission()).toBe(expectedStatus);
});

it('reports a refused prompt as denied', async () => {
  mockedModule.requestPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  } as never);

  expect(await notifications.requestPermission()).toBe('denied');
});

it('replaces the previous schedule', async () => {
  await notifications.replaceScheduled([buildNotification('old')]);
  await notifications.replaceScheduled([buildNotification('new')]);

  expect([...mockScheduled.keys()]).toEqual(['new']);
});

it('schedules nothing when cleared during an update', async () => {
  await Promise.all([
    notifications.replaceScheduled([buildNotification('task')]),
    notifications.clearAll(),
  ]);

  expect(mockScheduled.size).toBe(0);
});

it('reports and consumes the tap that launched the app', () => {
  mockedModule.getLastNotificationResponse.mockReturnValueOnce(buildTapResponse('/credits/1'));
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/credits/1']]);
  expect(mockedModule.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  mockedModule.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    buildTapResponse('/meetings/1'),
  );

  expect(listener.mock.calls).toEqual([['/meetings/1']]);
});
