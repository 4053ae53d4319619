import { createMeeting, getFutureStart } from '../../e2e/support/meetings';
import {
  captureScreen,
  createClient,
  createCredit,
  expect,
  failRequests,
  holdRequests,
  openApp,
  test,
} from './support';

test('the meeting form', async ({ page, agency: { broker } }) => {
  const { clientId } = await createCredit(broker);
  await openApp(page, broker, '/sheets/meeting-form');
  await expect(page.getByText('Ángela Núñez Ríos')).toBeVisible();
  await captureScreen(page, 'meeting-form-client');

  await page.getByText('Ángela Núñez Ríos').click();
  await expect(page.getByText('Duración')).toBeVisible();
  await captureScreen(page, 'meeting-form');

  await createMeeting(broker, { clientId, startsAt: getFutureStart('17:45') });
  const meeting = await createMeeting(broker, { clientId, startsAt: getFutureStart('17:30') });
  await page.goto(`/sheets/meeting-form?meetingId=${meeting.id}`);
  await expect(page.getByText('Se empalma con 1 sesión')).toBeVisible();
  await captureScreen(page, 'meeting-form-overlap');
});

test('a meeting in each phase', async ({ page, agency: { broker } }) => {
  const { id: creditId, clientId } = await createCredit(broker);
  const meeting = await createMeeting(broker, {
    clientId,
    creditId,
    startsAt: getFutureStart('17:30'),
  });
  await openApp(page, broker, `/meetings/${meeting.id}`);
  await expect(page.getByText('La sala abre')).toBeVisible();
  await captureScreen(page, 'meeting-upcoming');

  await page.clock.install({ time: meeting.startsAt });
  await page.reload();
  await expect(page.getByText('La sala está abierta')).toBeVisible();
  await captureScreen(page, 'meeting-open');

  await page.clock.fastForward('02:00:00');
  await expect(page.getByText('Terminó')).toBeVisible();
  await captureScreen(page, 'meeting-ended');
});

test('cancelling a meeting', async ({ page, agency: { admin, broker } }) => {
  const meeting = await createMeeting(broker, { startsAt: getFutureStart('17:30') });
  await openApp(page, admin, `/meetings/${meeting.id}`);
  await page.getByRole('button', { name: 'Cancelar sesión' }).click();
  await captureScreen(page, 'meeting-cancel-dialog');

  await page.getByRole('button', { name: 'Sí, cancelarla' }).click();
  await expect(page.getByText('Esta sesión se canceló')).toBeVisible();
  await captureScreen(page, 'meeting-cancelled');
});

test('a meeting that is loading or failed to load', async ({ page, agency: { broker } }) => {
  const meeting = await createMeeting(broker);
  await failRequests(page, /^\/meetings/);
  const releaseRequests = await holdRequests(page, /^\/meetings/);
  await openApp(page, broker, `/meetings/${meeting.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'meeting-loading');

  await releaseRequests();
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'meeting-error');
});

test('the meetings of a client', async ({ page, agency: { broker } }) => {
  const { clientId } = await createMeeting(broker);
  await createMeeting(broker, { clientId, startsAt: getFutureStart('11:00', 3) });
  const cancelledMeeting = await createMeeting(broker, {
    clientId,
    startsAt: getFutureStart('17:30'),
  });
  await broker.api.post(`/meetings/${cancelledMeeting.id}/cancel`);
  await openApp(page, broker, `/clients/${clientId}`);
  await expect(page.getByText('Cancelada')).toBeVisible();
  await captureScreen(page, 'client-meetings', { height: 1000 });
});

test('a client with a long name and many meetings', async ({ page, agency: { broker } }) => {
  const fullName = 'María Guadalupe de los Ángeles Fernández de Castro Villaseñor';
  const { id: clientId } = await createClient(broker, { fullName });
  for (const dayCount of [7, 14, 21, 28, 35]) {
    await createMeeting(broker, { clientId, startsAt: getFutureStart('11:00', dayCount) });
  }
  await openApp(page, broker, `/clients/${clientId}`);
  await expect(page.getByRole('button', { name: 'Ver más sesiones' })).toBeVisible();
  await captureScreen(page, 'client-meetings-collapsed', { height: 1100 });

  await page.getByText('11:00').first().click();
  await expect(page.getByText('La sala abre')).toBeVisible();
  await captureScreen(page, 'meeting-long-name');
});
