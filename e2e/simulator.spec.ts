import type { Page } from '@playwright/test';

import { createClient, expect, openApp, setOffline, test, waitForDeviceEvent } from './support';

async function fillSimulation(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Valor del inmueble' }).fill('2000000');
  await page.getByRole('radio', { name: '20% de enganche' }).click();
  await page.getByRole('textbox', { name: 'Tasa anual' }).fill('12');
}

test('the simulator calculates and shares while offline', async ({ page, agency }) => {
  await openApp(page, agency.broker, '/');
  await page.getByRole('button', { name: 'Acciones rápidas' }).click();
  await setOffline(page, true);
  await page.getByRole('button', { name: /^Simulador/ }).click();

  await fillSimulation(page);
  await expect(page.getByText('$17,617.38')).toBeVisible();
  await page.getByRole('button', { name: 'Enviar por WhatsApp' }).click();

  const { url } = await waitForDeviceEvent(page, 'openUrl');
  expect(new URL(url).searchParams.get('text')).toContain('Mensualidad estimada: $17,617.38');
});

test('a simulation starts a credit with its amounts', async ({ page, agency }) => {
  await createClient(agency.broker);
  await openApp(page, agency.broker, '/simulator');
  await fillSimulation(page);

  await page.getByRole('button', { name: 'Crear solicitud' }).click();
  await page.getByRole('button', { name: /Ángela Núñez Ríos/ }).click();

  await expect(page.getByRole('textbox', { name: 'Monto solicitado' })).toHaveValue('$1,600,000');
});
