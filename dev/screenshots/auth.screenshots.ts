import type { Page } from '@playwright/test';

import { findMailCode, signIn } from '../../e2e/support/auth';
import {
  abortRequests,
  captureScreen,
  createAgency,
  expect,
  holdRequests,
  openApp,
  runPythonModule,
  test,
} from './support';

function pressExactButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('sign-in', async ({ page, agency }) => {
  await page.goto('/sign-in');
  await expect(page.getByRole('button', { name: 'Entrar' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await pressExactButton(page, 'Entrar');
  await captureScreen(page, 'sign-in-invalid');

  const releaseRequests = await holdRequests(page, /^\/auth\/login/);
  await signIn(page, { email: agency.broker.email, password: 'incorrecta' });
  await captureScreen(page, 'sign-in-submitting');
  await releaseRequests();
  await expect(page.getByText('Correo o contraseña incorrectos')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  for (let attempt = 0; attempt < 5; attempt++) await pressExactButton(page, 'Entrar');
  await expect(page.getByText(/minutos/)).toBeVisible();
  await captureScreen(page, 'sign-in-locked-out');

  await abortRequests(page);
  await pressExactButton(page, 'Entrar');
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
});

test('ended session', async ({ page, agency: { broker } }) => {
  await openApp(page, broker);
  await broker.api.post('/auth/logout');
  await page.reload();
  await expect(page.getByText('Tu sesión terminó')).toBeVisible();
  await captureScreen(page, 'sign-in-session-ended');
});

test('blocked accounts', async ({ page, agency: { admin, broker, otherBroker } }) => {
  await admin.api.post(`/users/${broker.id}/deactivate`);
  await runPythonModule('zaguan.cli', 'remove-membership', `--email=${otherBroker.email}`);
  await page.goto('/sign-in');

  await signIn(page, broker);
  await expect(page.getByText('Cuenta desactivada por tu agencia')).toBeVisible();
  await captureScreen(page, 'sign-in-deactivated');

  await pressExactButton(page, 'Volver al inicio');
  await signIn(page, otherBroker);
  await expect(page.getByText('Tu cuenta te la da tu agencia')).toBeVisible();
  await captureScreen(page, 'sign-in-no-agency');
});

test('password reset', async ({ page, agency: { broker } }) => {
  await page.goto('/reset-password');
  await page.getByLabel('Correo de tu cuenta').fill(broker.email);
  await captureScreen(page, 'reset-email');

  await pressExactButton(page, 'Enviar código');
  await page.getByLabel('Código de 8 dígitos').fill('00000000');
  await pressExactButton(page, 'Continuar');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'reset-wrong-code');

  await page.getByLabel('Código de 8 dígitos').fill(await findMailCode(broker.email));
  await pressExactButton(page, 'Continuar');
  await expect(page.getByLabel('Contraseña nueva')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('activation', async ({ page }) => {
  const { id, admin } = await createAgency({ seatLimit: 2, userCount: 1 });
  const email = `paola.${id.slice(-6)}@example.com`;
  await admin.api.post('/users', { name: 'Paola Ibarra', email, role: 'broker' });
  await page.goto('/activate');
  await page.getByLabel('Correo de la invitación').fill(email);
  await page.getByLabel('Código de 8 dígitos').fill(await findMailCode(email));
  await captureScreen(page, 'activation-code');

  await pressExactButton(page, 'Continuar');
  await expect(page.getByText('Hola, Paola')).toBeVisible();
  await captureScreen(page, 'activation-password');
});

test('biometric lock', async ({ page, agency }) => {
  await openApp(page, agency.broker, '/settings');
  await page.getByRole('switch', { name: 'Bloqueo con rostro o huella' }).click();
  await expect(page.getByRole('switch', { name: 'Bloqueo con rostro o huella' })).toBeChecked();
  await page.addInitScript(() => Object.assign(window, { deniedPermissions: ['biometrics'] }));
  await page.reload();
  await expect(page.getByText('Zaguán está bloqueado')).toBeVisible();
  await captureScreen(page, 'lock');
});

test('navigation', async ({ page, sampleBroker }) => {
  await openApp(page, sampleBroker);
  await pressExactButton(page, 'Acciones rápidas');
  await captureScreen(page, 'quick-actions');

  await page.goto('/no-existe');
  await expect(page.getByText('No encontramos esta pantalla')).toBeVisible();
  await captureScreen(page, 'not-found');
});
