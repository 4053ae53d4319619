import { captureScreen, expect, openApp, test } from './support';

test('simulator', async ({ page, sampleBroker }) => {
  await openApp(page, sampleBroker, '/simulator');
  await expect(page.getByText('Mensualidad estimada')).toBeVisible();
  await captureScreen(page, 'simulator-empty');

  await page.getByRole('textbox', { name: 'Valor del inmueble' }).fill('3000000');
  await page.getByRole('radio', { name: '15% de enganche' }).click();
  await page.getByRole('textbox', { name: 'Tasa anual' }).fill('10.1');
  await captureScreen(page, 'simulator');

  await page.getByRole('textbox', { name: 'Enganche' }).fill('3100000');
  await page.getByRole('button', { name: 'Crear solicitud' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'simulator-invalid');
});
