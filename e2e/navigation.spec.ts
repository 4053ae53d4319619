import { createCredit, expect, openApp, test } from './support';

test('a link to a stage brings its filter chip into view', async ({ page, agency }) => {
  await createCredit(agency.broker);

  await openApp(page, agency.broker, '/clients?stage=formalizacion');

  await expect(page.getByRole('radio', { name: 'Formalización' })).toBeInViewport({ ratio: 1 });
});

test('a signed-in route sends a signed-out user to sign-in', async ({ page }) => {
  await page.goto('/settings/users');

  await expect(page.getByRole('button', { name: 'Entrar' })).toBeVisible();
});

test('a screen opened by a link goes back to the tabs', async ({ page, agency }) => {
  await openApp(page, agency.admin, '/settings/banks');

  await page.getByRole('button', { name: 'Regresar' }).click();

  await expect(page.getByRole('tab', { name: 'Hoy' })).toBeVisible();
});
