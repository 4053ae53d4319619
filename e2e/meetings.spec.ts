import { createClient, expect, openApp, test, waitForDeviceEvent } from './support';
import { createMeeting } from './support/meetings';

test('acceptance check 11: a scheduled 30-minute meeting has a join URL to share', async ({
  page,
  agency: { broker },
}) => {
  const client = await createClient(broker);
  await openApp(page, broker, `/clients/${client.id}`);

  await page.getByRole('button', { name: 'Agendar sesión' }).click();
  await page.getByRole('radio', { name: '30 min', exact: true }).click();
  await page.getByRole('button', { name: 'Agendar y crear liga' }).click();
  await page.getByRole('button', { name: 'Compartir' }).click();

  const { items } = await broker.api.get(`/clients/${client.id}/meetings`);
  expect(items).toMatchObject([{ durationMin: 30, joinUrl: expect.stringContaining('/meet/') }]);
  await expect(page.getByText(items[0].joinUrl, { exact: true })).toBeVisible();
  expect((await waitForDeviceEvent(page, 'shareText')).message).toContain(items[0].joinUrl);

  await page.getByRole('button', { name: 'Regresar' }).click();
  await expect(page.getByRole('button', { name: /^Entrar/ })).toBeVisible();
  await page.goto(items[0].joinUrl);
  await expect(page.getByRole('heading', { name: /sesión con Mariana Solís/i })).toBeVisible();
});

test('changing the duration keeps the link', async ({ page, agency: { broker } }) => {
  const meeting = await createMeeting(broker, { startsInMin: 120 });
  await openApp(page, broker, `/meetings/${meeting.id}`);

  await page.getByRole('button', { name: 'Reagendar' }).click();
  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByRole('button', { name: 'Guardar cambios' }).click();

  await expect(page.getByText('Cambios guardados')).toBeVisible();
  expect(await broker.api.get(`/meetings/${meeting.id}`)).toMatchObject({
    durationMin: 45,
    joinUrl: meeting.joinUrl,
  });
});

test('a reminder is scheduled with a meeting and removed when it is cancelled', async ({
  page,
  agency: { broker },
}) => {
  const client = await createClient(broker);
  const meeting = await createMeeting(broker, { clientId: client.id, startsInMin: 120 });
  const getScheduledIds = async () =>
    (await waitForDeviceEvent(page, 'scheduleNotifications')).notifications.map(
      ({ id }: { id: string }) => id,
    );
  await openApp(page, broker, `/sheets/meeting-form?meetingId=${meeting.id}`);
  await page.getByRole('button', { name: 'Guardar cambios' }).click();
  await expect.poll(getScheduledIds).toContain(meeting.id);

  await page.goto(`/meetings/${meeting.id}`);
  await page.getByRole('button', { name: 'Cancelar sesión' }).click();
  await page.getByRole('button', { name: 'Sí, cancelarla' }).click();

  await expect.poll(getScheduledIds).not.toContain(meeting.id);
});

test('deleting a client ends the link of its meeting', async ({ page, agency: { broker } }) => {
  const meeting = await createMeeting(broker);

  await broker.api.delete(`/clients/${meeting.clientId}`);

  await page.goto(meeting.joinUrl);
  await expect(page.getByRole('heading', { name: 'Esta sesión se canceló' })).toBeVisible();
});
