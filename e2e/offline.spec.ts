import type { Page } from '@playwright/test';

import {
  abortRequests,
  createCredit,
  expect,
  openApp,
  setOffline,
  test,
  type TestUser,
} from './support';
import { getVisibleText } from './support/interactions';
import { createTask } from './support/tasks';

const TASK_TITLE = 'Pedir fecha de avalúo';
const CLIENT_NAME = 'Ángela Núñez Ríos';

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const waitUntilStored = (page: Page, text: string) =>
  expect.poll(() => readStorage(page)).toContain(text);

async function openTodayWithTask(page: Page, user: TestUser) {
  const credit = await createCredit(user);
  await createTask(user, credit.id);
  await openApp(page, user);
  await waitUntilStored(page, TASK_TITLE);
  return credit;
}

test('a cold start with the server unreachable shows what was opened before', async ({
  page,
  agency: { broker },
}) => {
  await openTodayWithTask(page, broker);
  await page.getByRole('button', { name: TASK_TITLE }).click();
  await waitUntilStored(page, 'propertyValueCents');
  await page.getByRole('button', { name: 'Regresar' }).click();
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await waitUntilStored(page, 'listClients');

  await abortRequests(page);
  await page.goto('/');

  await expect(getVisibleText(page, 'Sin conexión')).toBeVisible();
  await page.getByRole('button', { name: TASK_TITLE }).click();
  await expect(getVisibleText(page, '$2,600,000')).toBeVisible();
  await page.getByRole('button', { name: 'Regresar' }).click();
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await expect(getVisibleText(page, CLIENT_NAME)).toBeVisible();
});

test('the cache survives a second cold start offline', async ({ page, agency: { broker } }) => {
  await openTodayWithTask(page, broker);
  await abortRequests(page);
  await page.reload();
  await expect(getVisibleText(page, 'Sin conexión')).toBeVisible();

  await page.reload();

  await expect(getVisibleText(page, TASK_TITLE)).toBeVisible();
});

test('the app refreshes by itself when the server is back', async ({
  page,
  agency: { broker },
}) => {
  const credit = await openTodayWithTask(page, broker);
  const restoreRequests = await abortRequests(page);
  await page.reload();
  await expect(getVisibleText(page, 'Sin conexión')).toBeVisible();
  await createTask(broker, credit.id, { title: 'Llamar a la notaría' });

  await restoreRequests();

  await expect(getVisibleText(page, 'Llamar a la notaría')).toBeVisible();
  await expect(getVisibleText(page, 'Sin conexión')).toBeHidden();
});

test('a stage change is refused offline with a message', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}`);
  const changeStageButton = page.getByRole('button', { name: 'Cambiar etapa' });
  await expect(changeStageButton).toBeVisible();

  await setOffline(page, true);
  await expect(getVisibleText(page, 'Sin conexión')).toBeVisible();
  await changeStageButton.click();

  await expect(page.getByText('Necesitas conexión para hacer esto.')).toBeVisible();
});

test('a session revoked on the server signs out and erases the cache', async ({
  page,
  agency: { broker },
}) => {
  await openTodayWithTask(page, broker);

  await broker.api.post('/auth/logout');
  await page.reload();

  await expect(page.getByText('¿Olvidaste tu contraseña?')).toBeVisible();
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(new RegExp(`${TASK_TITLE}|${broker.token}`));
});
