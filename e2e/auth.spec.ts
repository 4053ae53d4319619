import { createAgency, expect, openApp, test } from './support';
import { activateAccount, findMailCode, signIn } from './support/auth';

const NEW_PASSWORD = 'una frase larga y nueva';

test('a broker signs in and stays signed in after a restart', async ({ page, agency }) => {
  await page.goto('/');
  await signIn(page, { ...agency.broker, email: ` ${agency.broker.email.toUpperCase()} ` });
  await expect(page.getByText('Hola, Mariana')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Hola, Mariana')).toBeVisible();
});

test('five wrong passwords lock the account for 15 minutes', async ({ page, agency }) => {
  await page.goto('/');
  for (let attempt = 0; attempt < 5; attempt++) {
    await signIn(page, { ...agency.broker, password: 'incorrecta' });
    await expect(page.getByText('Correo o contraseña incorrectos')).toBeVisible();
  }

  await signIn(page, agency.broker);

  await expect(page.getByText(/Intenta de nuevo en 15 minutos/)).toBeVisible();
});

test('signing out ends the session on the server', async ({ page, agency }) => {
  await openApp(page, agency.broker, '/settings');

  await page.getByRole('button', { name: 'Cerrar sesión' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();

  await expect(page.getByRole('button', { name: 'Entrar' })).toBeVisible();
  await expect(agency.broker.api.get('/me')).rejects.toThrow('401');
});

test('a deactivated user is signed out and told why', async ({ page, agency }) => {
  await openApp(page, agency.broker);
  await expect(page.getByText('Hola, Mariana')).toBeVisible();

  await agency.admin.api.post(`/users/${agency.broker.id}/deactivate`);
  await page.reload();
  await expect(page.getByText('Tu sesión terminó. Vuelve a entrar.')).toBeVisible();
  await signIn(page, agency.broker);

  await expect(page.getByText('Cuenta desactivada por tu agencia')).toBeVisible();
});

test('a password is reset with the code from the mail', async ({ page, agency: { broker } }) => {
  await page.goto('/');
  await page.getByLabel('Correo', { exact: true }).fill(broker.email);
  await page.getByRole('button', { name: '¿Olvidaste tu contraseña?' }).click();
  await page.getByRole('button', { name: 'Enviar código' }).click();

  await page.getByLabel('Código de 8 dígitos').fill(await findMailCode(broker.email));
  await page.getByRole('button', { name: 'Continuar' }).click();
  await page.getByLabel('Contraseña nueva').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Guardar y entrar' }).click();

  await expect(page.getByText('Hola, Mariana')).toBeVisible();
});

test('an invited user activates the account with the code from the mail', async ({ page }) => {
  const { id, admin } = await createAgency({ seatLimit: 2, userCount: 1 });
  const email = `paola.${id}@example.com`;
  await openApp(page, admin, '/settings/users');
  await page.getByRole('button', { name: 'Invitar usuario' }).click();
  await page.getByLabel('Nombre', { exact: true }).fill('Paola Ibarra');
  await page.getByLabel('Correo', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Enviar invitación' }).click();
  await expect(page.getByRole('button', { name: 'Paola Ibarra' })).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await activateAccount(page, email);

  await expect(page.getByRole('tab', { name: 'Hoy' })).toBeVisible();
  await expect(page.getByText('Hola, Paola')).toBeVisible();
});
