import { createSignedCredit, setBankRate } from '../../e2e/support/commissions';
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

const LONG_NAME = 'María de los Ángeles Guadalupe Fernández de Córdova y Montaño';

test('reports of a broker', async ({ page, sampleBroker }) => {
  await openApp(page, sampleBroker, '/reports');
  await expect(page.getByText('Ver por banco')).toBeVisible();
  await captureScreen(page, 'reports');

  await page.getByRole('group').getByRole('button').nth(10).click();
  await page.getByRole('button', { name: /^Integración:/ }).click();
  await captureScreen(page, 'reports-expanded', { height: 1400 });

  await page.getByRole('button', { name: /^Tu parte/ }).click();
  await expect(page.getByText(/créditos? firmados? en/)).toBeVisible();
  await captureScreen(page, 'reports-credits');
});

test('reports of an admin', async ({ page, sampleAdmin }) => {
  await openApp(page, sampleAdmin, '/reports');
  await expect(page.getByRole('heading', { name: 'Reparto' })).toBeVisible();
  await page.getByRole('button', { name: 'Ver por banco' }).click();
  await captureScreen(page, 'reports-admin', { height: 1900 });

  await page.getByRole('tab', { name: 'Otro' }).click();
  await page.getByRole('radio', { name: 'Mariana Solís' }).click();
  await expect(page.getByText('Parte de Mariana')).toBeVisible();
  await captureScreen(page, 'reports-custom-period');
});

test('reports with long amounts and a pending rate', async ({ page, agency }) => {
  const { id: clientId } = await createClient(agency.broker, { fullName: LONG_NAME });
  const signedCents = 999_999_999_999;
  await createSignedCredit(agency.broker, { clientId });
  await setBankRate(agency.admin, '4.5');
  await createSignedCredit(agency.broker, { clientId, signedCents });
  const requestedCents = 12_345_678_950;
  await createCredit(agency.broker, { clientId, requestedCents, propertyValueCents: signedCents });
  await openApp(page, agency.admin, '/reports');
  await expect(page.getByRole('heading', { name: 'Reparto' })).toBeVisible();
  await page.getByRole('group').getByRole('button').last().click();
  await captureScreen(page, 'reports-long-amounts', { height: 1700 });

  await page.getByRole('button', { name: /^Comisión bruta/ }).click();
  await expect(page.getByText(LONG_NAME)).toHaveCount(2);
  await captureScreen(page, 'reports-credits-long-amounts');
  await page.getByRole('button', { name: 'Regresar' }).click();

  await page.getByRole('button', { name: 'Revisar y fijar la tasa' }).click();
  await expect(page.getByText(LONG_NAME)).toHaveCount(1);
  await captureScreen(page, 'reports-credits-pending-rate');
});

test('reports without data', async ({ page, agency }) => {
  const releaseRequests = await holdRequests(page, /^\/reports/);
  await openApp(page, agency.broker, '/reports');
  await expect(page.getByLabel('Cargando').first()).toBeVisible();
  await captureScreen(page, 'reports-loading');

  await releaseRequests();
  await expect(page.getByText('Sin créditos en proceso')).toBeVisible();
  await captureScreen(page, 'reports-empty', { height: 950 });

  await page.getByRole('button', { name: /^Por cobrar/ }).click();
  await expect(page.getByText('Nada por cobrar en este periodo')).toBeVisible();
  await captureScreen(page, 'reports-credits-empty');
  await page.getByRole('button', { name: 'Regresar' }).click();

  await failRequests(page, /^\/reports\/summary/);
  await page.getByRole('tab', { name: 'Mes pasado' }).click();
  await expect(page.getByText('No se pudo cargar')).toBeVisible();
  await captureScreen(page, 'reports-error');
});
