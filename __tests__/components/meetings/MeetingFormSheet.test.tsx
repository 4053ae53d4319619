import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildClient } from '@/__tests__/support/fixtures/clients';
import { buildCreditSummary } from '@/__tests__/support/fixtures/credits';
import { buildMeeting } from '@/__tests__/support/fixtures/meetings';
import { createErrorResponse, type Routes } from '@/__tests__/support/inMemoryServer';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { MeetingFormSheet } from '@/components/meetings/MeetingFormSheet';
import { useReminderStore } from '@/components/reminders/reminderStore';

const CREATE_ROUTE = 'POST /clients/:clientId/meetings';
const RESCHEDULE_ROUTE = 'PUT /meetings/:meetingId';
const credit = buildCreditSummary();
const client = buildClient({ credits: [credit] });
const meeting = buildMeeting({ clientId: client.id, creditId: credit.id });

async function renderForm({
  routes = {} as Routes,
  params = { clientId: client.id } as Record<string, string>,
  now = '2027-01-21T18:20:00Z',
} = {}) {
  const result = renderScreen(<MeetingFormSheet />, {
    now,
    params,
    routes: {
      'GET /clients/:clientId': () => client,
      'GET /clients/:clientId/meeting-overlaps': () => [],
      'GET /meetings/:meetingId': () => meeting,
      [CREATE_ROUTE]: () => meeting,
      [RESCHEDULE_ROUTE]: () => meeting,
      ...routes,
    },
  });
  await screen.findByText('Duración');
  return result;
}

function chooseTime(time: string) {
  fireEvent.press(screen.getByRole('button', { name: /^Hora:/ }));
  fireEvent.changeText(screen.getByTestId('time-picker'), time);
}

function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: /Agendar y crear liga|Guardar cambios/ }));
}

beforeEach(() => useReminderStore.setState(useReminderStore.getInitialState()));

it('sends the chosen time as Mexico City time', async () => {
  const { server } = await renderForm();

  chooseTime('17:30');
  submitForm();

  await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1));
  expect(server.getRequests(CREATE_ROUTE)[0]?.body).toEqual({
    startsAt: '2027-01-21T23:30:00.000Z',
    durationMin: 30,
    creditId: null,
  });
});

it('opens the new meeting, which shows its link', async () => {
  await renderForm();

  submitForm();

  await waitFor(() => expect(screen).toHavePathname(`/meetings/${meeting.id}`));
});

it('asks for notification permission once the meeting is saved', async () => {
  const { device } = await renderForm();
  expect(device.notifications.requestPermission).not.toHaveBeenCalled();

  submitForm();

  await waitFor(() => expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1));
});

it('refuses a past time', async () => {
  const { server } = await renderForm();

  chooseTime('12:19');
  submitForm();

  expect(await screen.findByText('Esa hora ya pasó. Elige una más adelante.')).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toHaveLength(0);
});

it('warns of an overlap without blocking', async () => {
  await renderForm({ routes: { 'GET /clients/:clientId/meeting-overlaps': () => [meeting] } });

  expect(await screen.findByText(/Íñigo Peña, de 17:30 a 18:00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Agendar y crear liga' })).toBeEnabled();
});

it('keeps the chosen time when saving fails', async () => {
  const failure = () => createErrorResponse(409, { message: 'No se pudo agendar.' });
  await renderForm({ routes: { [CREATE_ROUTE]: failure } });

  chooseTime('17:30');
  submitForm();

  expect(await screen.findByText('No se pudo agendar.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hora: 17:30' })).toBeOnTheScreen();
});

it('proposes the next full hour for a meeting that has ended', async () => {
  await renderForm({ params: { meetingId: meeting.id }, now: '2027-01-25T16:20:00Z' });

  expect(screen.getByRole('button', { name: 'Fecha: Lunes 25 de enero' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hora: 11:00' })).toBeOnTheScreen();
});

it.each([
  ['17:30', 'Cambios guardados'],
  ['19:00', 'Sesión reagendada con la misma liga. Avísale a tu cliente.'],
])('confirms saving a 17:30 meeting at %s with "%s"', async (time, expectedMessage) => {
  let storedMeeting = meeting;
  const routes: Routes = {
    'GET /meetings/:meetingId': () => storedMeeting,
    [RESCHEDULE_ROUTE]: ({ body }) => (storedMeeting = { ...meeting, ...(body as object) }),
  };
  await renderForm({ params: { meetingId: meeting.id }, routes });

  chooseTime(time);
  submitForm();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('extends a started meeting and keeps its start and credit', async () => {
  const params = { meetingId: meeting.id };
  const { server } = await renderForm({ params, now: '2027-01-21T23:50:00Z' });

  fireEvent.press(screen.getByRole('radio', { name: '1 h' }));
  submitForm();

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(server.getRequests(RESCHEDULE_ROUTE)[0]?.body).toEqual({
    startsAt: '2027-01-21T23:30:00.000Z',
    durationMin: 60,
    creditId: credit.id,
  });
});
