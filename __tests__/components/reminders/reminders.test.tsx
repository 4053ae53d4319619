import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import type { FakeDevice } from '@/__tests__/support/fakeDevice';
import { createId } from '@/__tests__/support/fixtures/ids';
import { holdResponse, type RouteHandler } from '@/__tests__/support/inMemoryServer';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ReminderScheduler } from '@/components/reminders/ReminderScheduler';
import { RemindersSettingRow } from '@/components/reminders/RemindersSettingRow';
import { useReminderStore } from '@/components/reminders/reminderStore';
import { useOfferReminders } from '@/components/reminders/useReminderPermission';
import { Button } from '@/components/ui/Button';
import type { MeetingReminder, TaskReminder } from '@/lib/api/generated';
import type { PermissionStatus } from '@/lib/device/types';

const TASK: TaskReminder = {
  kind: 'task',
  id: createId(),
  remindAt: '2027-01-21T19:00:00Z',
  clientName: 'Sofía Treviño Garza',
  creditId: createId(),
  title: 'Enviar expediente a Banorte',
};
const MEETING: MeetingReminder = {
  kind: 'meeting',
  id: createId(),
  remindAt: '2027-01-21T23:20:00Z',
  clientName: 'Íñigo Peña Lara',
  startsAt: '2027-01-21T23:30:00Z',
};

function ReminderControls() {
  return (
    <>
      <ReminderScheduler />
      <RemindersSettingRow />
      <Button label="Guardar" onPress={useOfferReminders()} />
    </>
  );
}

async function renderReminders({
  permission = 'granted' as PermissionStatus,
  listReminders = (() => ({ items: [TASK, MEETING] })) as RouteHandler,
} = {}) {
  const result = renderScreen(<ReminderControls />, {
    now: '2027-01-21T18:00:00Z',
    routes: { 'GET /reminders': listReminders },
    prepareDevice: (device) => device.notifications.getPermission.mockResolvedValue(permission),
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return result;
}

function getSchedule(device: FakeDevice) {
  return device.notifications.replaceScheduled.mock.lastCall?.[0];
}

beforeEach(() => useReminderStore.setState(useReminderStore.getInitialState()));

describe('the schedule', () => {
  it('has a notification that opens the credit of each task, and one for each meeting', async () => {
    const { device } = await renderReminders();

    await waitFor(() =>
      expect(getSchedule(device)).toMatchObject([
        {
          title: 'Enviar expediente a Banorte',
          triggerAt: new Date(TASK.remindAt),
          href: `/credits/${TASK.creditId}?section=tasks`,
        },
        { title: 'Sesión con Íñigo Peña', href: `/meetings/${MEETING.id}` },
      ]),
    );
  });

  it('drops a task that the server no longer lists', async () => {
    const { device, server, queryClient } = await renderReminders();

    server.setRoutes({ 'GET /reminders': () => ({ items: [MEETING] }) });
    await act(() => queryClient.invalidateQueries());

    await waitFor(() => expect(getSchedule(device)).toMatchObject([{ id: MEETING.id }]));
  });

  it('is left alone while the server does not answer', async () => {
    const { device } = await renderReminders({ listReminders: holdResponse });

    expect(device.notifications.replaceScheduled).not.toHaveBeenCalled();
    expect(device.notifications.clearAll).not.toHaveBeenCalled();
  });

  it('is cleared when reminders are turned off', async () => {
    const { device } = await renderReminders();

    fireEvent(screen.getByLabelText('Recordatorios'), 'valueChange', false);

    expect(device.notifications.clearAll).toHaveBeenCalled();
  });

  it('is filled when permission is granted in the settings of the phone', async () => {
    const { device } = await renderReminders({ permission: 'denied' });

    device.notifications.getPermission.mockResolvedValue('granted');
    await act(async () => device.emitForeground(true));

    await waitFor(() => expect(getSchedule(device)).toHaveLength(2));
  });
});

describe('the permission', () => {
  it('is not requested at launch', async () => {
    const { device } = await renderReminders({ permission: 'undetermined' });

    expect(device.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested after the first save only', async () => {
    const { device } = await renderReminders({ permission: 'undetermined' });
    device.notifications.requestPermission.mockResolvedValue('denied');

    await act(async () => fireEvent.press(screen.getByText('Guardar')));
    await act(async () => fireEvent.press(screen.getByText('Guardar')));

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('leads to the settings of the phone once denied', async () => {
    const { device } = await renderReminders({ permission: 'denied' });

    fireEvent.press(screen.getByText('Recordatorios'));

    expect(device.linking.openSettings).toHaveBeenCalled();
  });
});

it('opens the route of a tapped notification', async () => {
  const { device } = await renderReminders();

  act(() => device.emitNotificationTap(`/meetings/${MEETING.id}`));

  expect(screen).toHavePathname(`/meetings/${MEETING.id}`);
});
