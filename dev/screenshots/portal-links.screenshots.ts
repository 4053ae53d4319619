import { API_URL, captureScreen, createCredit, expect, openApp, test } from './support';

test('the link of a credit', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  const { url } = await broker.api.post(`/credits/${credit.id}/portal-link`);
  await page.request.post(`${url}/opened`);
  await openApp(page, broker, `/credits/${credit.id}`);
  await page.getByText('Liga activa').scrollIntoViewIfNeeded();
  await captureScreen(page, 'link-active');

  await page.getByRole('button', { name: 'Enviar liga al cliente' }).click();
  await expect(page.getByText('La liga no está en este teléfono')).toBeVisible();
  await captureScreen(page, 'link-unavailable');

  await page.getByRole('button', { name: 'Generar nueva liga' }).click();
  await expect(page.getByText('¿Generar una nueva liga?')).toBeVisible();
  await captureScreen(page, 'link-replace');
  await page.getByRole('button', { name: 'Cancelar' }).click();

  await page.getByRole('button', { name: 'Opciones de la liga' }).click();
  await captureScreen(page, 'link-options');

  await page.getByRole('button', { name: 'Revocar liga' }).click();
  await expect(page.getByText('¿Revocar la liga?')).toBeVisible();
  await captureScreen(page, 'link-revoke');
});

test('an expired link', async ({ page, agency: { broker } }) => {
  const creditPath = `/credits/${(await createCredit(broker)).id}`;
  await broker.api.post(`${creditPath}/portal-link`);
  await page.route(API_URL + creditPath, async (route) => {
    const response = await route.fetch();
    const credit = await response.json();
    Object.assign(credit.portalLink, { isExpired: true, expiresAt: credit.createdAt });
    await route.fulfill({ response, json: credit });
  });
  await openApp(page, broker, creditPath);
  await page.getByText('Recordar con liga nueva').scrollIntoViewIfNeeded();
  await captureScreen(page, 'link-expired');
});

test('a link opened in the app', async ({ page }) => {
  await page.goto('/portal/token');
  await expect(page.getByText('Tu crédito hipotecario')).toBeVisible();
  await captureScreen(page, 'link-opened-in-app');
});
