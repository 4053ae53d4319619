import { createSignedCredit, setBankRate, SPLIT_60_40 } from '../../e2e/support/commissions';
import { captureScreen, createCredit, expect, openApp, test } from './support';

test('commission from a pending rate to its collection', async ({ page, agency }) => {
  const credit = await createSignedCredit(agency.broker);
  await openApp(page, agency.admin, `/credits/${credit.id}?section=commission`);
  await expect(page.getByText('Tasa pendiente', { exact: true })).toBeVisible();
  await captureScreen(page, 'commission-pending-rate');

  await page.getByRole('button', { name: 'Fijar tasa' }).click();
  await page.getByLabel('Tasa que paga el banco').fill('1.15');
  await captureScreen(page, 'commission-rate-form');

  await page.getByRole('button', { name: 'Guardar tasa' }).click();
  await expect(page.getByRole('button', { name: 'Marcar cobrada' })).toBeVisible();
  await captureScreen(page, 'commission-receivable');

  await page.getByRole('button', { name: 'Marcar cobrada' }).click();
  await expect(page.getByText('Fecha de cobro')).toBeVisible();
  await captureScreen(page, 'commission-collection-form');

  await page.getByRole('button', { name: 'Guardar cobro' }).click();
  await expect(page.getByRole('button', { name: 'Deshacer cobro' })).toBeVisible();
  await captureScreen(page, 'commission-collected');

  await page.getByRole('button', { name: 'Deshacer cobro' }).click();
  await captureScreen(page, 'commission-undo-collection');
});

test('estimate and split editor', async ({ page, agency }) => {
  await setBankRate(agency.admin, '1.15');
  await agency.admin.api.put('/default-commission-shares', { shares: SPLIT_60_40 });
  const credit = await createCredit(agency.broker);
  await openApp(page, agency.broker, `/credits/${credit.id}?section=commission`);
  await expect(page.getByText('Comisión estimada')).toBeVisible();
  await captureScreen(page, 'commission-estimate');

  await page.getByRole('button', { name: 'Editar reparto' }).click();
  await expect(page.getByText('Completo')).toBeVisible();
  await captureScreen(page, 'commission-split-form');

  await page.getByLabel('Porcentaje del participante 2').fill('30');
  await captureScreen(page, 'commission-split-form-incomplete');
});

test('default split', async ({ page, sampleAdmin }) => {
  await openApp(page, sampleAdmin, '/settings/default-split');
  await expect(page.getByText('60%')).toBeVisible();
  await captureScreen(page, 'default-split');

  await page.getByRole('button', { name: 'Editar reparto' }).click();
  await expect(page.getByText('Completo')).toBeVisible();
  await captureScreen(page, 'default-split-form');
});
