import type { Page } from '@playwright/test';

import { createTask } from '../../e2e/support/tasks';
import { addCalendarDays, getToday } from '../../lib/domain/dates';
import {
  API_URL,
  captureScreen,
  createClient,
  createCredit,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOffline,
  test,
} from './support';

const LONG_NAME = 'María de los Ángeles Guadalupe Villaseñor de la Garza Treviño';
const LONG_TITLE = 'Confirmar con la notaría la fecha de firma y los gastos de escrituración';

const waitForGoal = (page: Page) => expect(page.getByText(/^Firmado en/)).toBeVisible();

test('Hoy of a broker', async ({ page, sampleBroker }) => {
  await openApp(page, sampleBroker);
  await waitForGoal(page);
  await captureScreen(page, 'today');
  await captureScreen(page, 'today-full', { height: 2200 });

  await setOffline(page, true);
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'today-offline');
});

test('Hoy of the agency', async ({ page, sampleAdmin }) => {
  await openApp(page, sampleAdmin);
  await page.getByRole('tab', { name: 'Agencia' }).click();
  await waitForGoal(page);
  await captureScreen(page, 'today-agency');

  // No section of the sample agency is long enough to offer "Ver todo".
  await page.goto('/today/overdue?scope=agency');
  await expect(page.getByText('Toda la agencia')).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'today-section');
});

test('Hoy while loading, after an error and empty', async ({ page, agency: { broker } }) => {
  const restoreRequests = await failRequests(page, /^\/today/);
  const releaseRequests = await holdRequests(page, /^\/today/);
  await openApp(page, broker);
  await expect(page.getByRole('progressbar', { name: 'Cargando' })).toBeVisible();
  await captureScreen(page, 'today-loading');

  await releaseRequests();
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'today-error');

  await restoreRequests();
  await page.getByRole('button', { name: 'Reintentar' }).click();
  await waitForGoal(page);
  await captureScreen(page, 'today-empty');

  await page.goto('/today/overdue');
  await expect(page.getByText('Todo al día')).toBeVisible();
  await captureScreen(page, 'today-section-empty');
});

test('Hoy with the longest values', async ({ page, agency: { broker } }) => {
  const client = await createClient(broker, { fullName: LONG_NAME });
  const credit = await createCredit(broker, { clientId: client.id });
  await createTask(broker, credit.id, { title: LONG_TITLE, dayOffset: -40 });
  const alert = {
    creditId: credit.id,
    clientName: LONG_NAME,
    itemId: credit.id,
    itemCount: 1,
    since: null,
    expiresOn: addCalendarDays(getToday(), 5),
  };
  const overview = {
    ...(await broker.api.get('/today')),
    goal: { signedCents: 12_345_678_950, goalCents: 10_000_000_050, progressPct: 123 },
    expiringDocuments: {
      items: [{ ...alert, itemLabel: 'Comprobante de domicilio' }],
      count: 51,
      nextCursor: 'next',
    },
    expiringOffers: { items: [{ ...alert, itemLabel: 'Scotiabank' }], count: 1, nextCursor: null },
  };
  await page.route(`${API_URL}/today?*`, (route) => route.fulfill({ json: overview }));
  await openApp(page, broker);
  await waitForGoal(page);
  await captureScreen(page, 'today-long-values', { height: 1000 });
});
