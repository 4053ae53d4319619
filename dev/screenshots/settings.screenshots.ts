import type { Page } from '@playwright/test';

import { addCalendarMonths, getToday, toCalendarMonth } from '../../lib/domain/dates';
import {
  captureScreen,
  createAgency,
  createClient,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOffline,
  test,
} from './support';

const LONG_NAME = 'María Guadalupe de la Concepción Villaseñor Montes de Oca Rey';

function pressLastButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('tab of an admin', async ({ page, sampleAdmin }) => {
  await openApp(page, sampleAdmin, '/settings');
  await expect(page.getByText(/^\d de \d$/)).toBeVisible();
  await captureScreen(page, 'settings-admin', { height: 1450 });

  await pressLastButton(page, 'Datos de la agencia');
  await captureWhenVisible(page, 'Domicilio', 'settings-agency');
});

test('tab of a broker', async ({ page, sampleBroker }) => {
  await openApp(page, sampleBroker, '/settings');
  await captureWhenVisible(page, 'Seguridad', 'settings-broker');

  await pressLastButton(page, 'Cerrar sesión');
  await captureWhenVisible(page, '¿Cerrar sesión?', 'settings-sign-out');
  await pressLastButton(page, 'Cancelar');

  await pressLastButton(page, 'Cambiar contraseña');
  await pressLastButton(page, 'Guardar contraseña');
  await captureWhenVisible(page, 'Escribe tu contraseña.', 'settings-password-invalid');
  await page.getByRole('button', { name: 'Cerrar', exact: true }).click();

  await pressLastButton(page, 'Tu perfil');
  await captureWhenVisible(page, 'WhatsApp (opcional)', 'settings-profile');
  await page.getByLabel('Nombre', { exact: true }).fill(LONG_NAME);
  await page.getByRole('button', { name: 'Cerrar', exact: true }).click();
  await captureWhenVisible(page, '¿Descartar los cambios?', 'settings-discard');
});

test('users', async ({ page }) => {
  const { id, admin, broker } = await createAgency({ seatLimit: 3, userCount: 2 });
  await createClient(broker);
  await openApp(page, admin, '/settings/users');
  await pressLastButton(page, 'Invitar usuario');
  await page.getByLabel('Nombre', { exact: true }).fill(LONG_NAME);
  await page.getByLabel('Correo', { exact: true }).fill(`lupita.${id.slice(-6)}@example.com`);
  await captureScreen(page, 'users-invite');
  await pressLastButton(page, 'Enviar invitación');
  await captureWhenVisible(page, 'Invitaciones', 'users');

  await pressLastButton(page, LONG_NAME);
  await captureWhenVisible(page, 'Reenviar invitación', 'users-invitation-actions');
  await pressLastButton(page, 'Cerrar');

  await pressLastButton(page, 'Invitar usuario');
  await page.getByLabel('Nombre', { exact: true }).fill('Paola Ibarra');
  await page.getByLabel('Correo', { exact: true }).fill('paola@example.com');
  await pressLastButton(page, 'Enviar invitación');
  await captureWhenVisible(page, 'Tu plan permite 3 usuarios', 'users-invite-refused');

  await page.goto('/settings/users');
  await pressLastButton(page, broker.name);
  await pressLastButton(page, 'Cambiar a administrador');
  await captureWhenVisible(page, 'Cambiar rol', 'users-role');
  await pressLastButton(page, 'Cancelar');

  await pressLastButton(page, broker.name);
  await pressLastButton(page, 'Desactivar');
  await captureWhenVisible(page, '¿Quién se queda con sus clientes?', 'users-deactivate');

  await pressLastButton(page, 'Desactivar a Mariana');
  await captureWhenVisible(page, 'Desactivados', 'users-deactivated');
  await pressLastButton(page, admin.name);
  await captureWhenVisible(page, 'Primero nombra a otro administrador', 'users-last-admin');
});

test('users while loading, failing and offline', async ({ page, sampleAdmin }) => {
  await failRequests(page, /^\/team/);
  const releaseRequests = await holdRequests(page, /^\/team/);
  await openApp(page, sampleAdmin, '/settings/users');
  await expect(page.getByLabel('Cargando').last()).toBeVisible();
  await captureScreen(page, 'users-loading');
  await releaseRequests();
  await captureWhenVisible(page, 'No se pudo cargar', 'users-error');
  await setOffline(page, true);
  await captureWhenVisible(page, 'Sin conexión', 'users-offline');
});

test('reassignment', async ({ page, agency }) => {
  const client = await createClient(agency.broker);
  await openApp(page, agency.admin, `/sheets/reassign-client?clientId=${client.id}`);
  await captureWhenVisible(page, 'Revocar sus ligas', 'reassign-client');
});

test('goals', async ({ page, agency: { admin, broker } }) => {
  const previousMonth = addCalendarMonths(toCalendarMonth(getToday()), -1);
  await admin.api.put(`/goals/${broker.id}/${previousMonth}`, { goalCents: 500_000_000 });
  await openApp(page, admin, '/settings/goals');
  await captureWhenVisible(page, /^Copiar las de/, 'goals-empty');

  await pressLastButton(page, broker.name);
  await page.getByLabel('Monto por firmar', { exact: true }).fill('123456789.50');
  await captureScreen(page, 'goals-form');
  await pressLastButton(page, 'Guardar meta');
  await captureWhenVisible(page, 'Meta guardada', 'goals');
});

test('banks', async ({ page, agency }) => {
  await openApp(page, agency.admin, '/settings/banks');
  await pressLastButton(page, 'Banorte');
  await page.getByLabel('Tasa de comisión').fill('1.15');
  await captureScreen(page, 'banks-form');
  await pressLastButton(page, 'Guardar banco');
  await captureWhenVisible(page, '1.15%', 'banks');

  await pressLastButton(page, 'Agregar banco');
  await page.getByLabel('Nombre del banco').fill('banorte');
  await pressLastButton(page, 'Guardar banco');
  await captureWhenVisible(page, 'Ya tienes un banco con ese nombre.', 'banks-repeated-name');
});

test('document templates', async ({ page, sampleAdmin }) => {
  await openApp(page, sampleAdmin, '/settings/templates');
  await captureWhenVisible(page, 'Cofinavit', 'templates');
  await pressLastButton(page, 'Adquisición');
  await captureWhenVisible(page, 'Del cliente', 'template');
  await pressLastButton(page, 'Ordenar');
  await captureWhenVisible(page, 'Guardar orden', 'template-reordering');
  await pressLastButton(page, 'Cancelar');
  await pressLastButton(page, /^Comprobante de domicilio/);
  await captureWhenVisible(page, 'Editar documento', 'template-item');
});

test('set-up card', async ({ page }) => {
  const { admin } = await createAgency({ seatLimit: 2, userCount: 1 });
  await openApp(page, admin);
  await captureWhenVisible(page, 'Prepara tu agencia', 'setup-card');
});
