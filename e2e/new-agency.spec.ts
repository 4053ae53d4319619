import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, runPythonModule, test, waitForSharedFile } from './support';
import { activateAccount } from './support/auth';
import { getItemRow, waitForPage } from './support/documents';
import { getVisibleText, pressButton, returnToForeground } from './support/interactions';
import { chooseFiles, createPdf, INVALID_LINK_MESSAGE, takeSharedLink } from './support/portal';

const JOURNEY_TIMEOUT_MS = 600_000;

async function createAgencyWithCli(adminEmail: string) {
  const output = await runPythonModule(
    'zaguan.cli',
    'create-agency',
    '--name=Hipotecas del Bajío',
    '--seat-limit=2',
  );
  await runPythonModule(
    'zaguan.cli',
    'create-user',
    `--agency-id=${output.trim()}`,
    '--name=Laura Méndez',
    `--email=${adminEmail}`,
    '--role=admin',
  );
}

async function moveCredit(page: Page, stageLabel: string) {
  await pressButton(page, 'Cambiar etapa');
  await pressButton(page, `Pasar a ${stageLabel}`);
  await expect(getVisibleText(page, stageLabel)).toBeVisible();
}

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

test('a new agency takes one credit from the invitation to the collected commission', async ({
  page: brokerPage,
  browser,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);
  const adminEmail = `laura.${randomUUID()}@example.com`;
  const brokerEmail = `mariana.${randomUUID()}@example.com`;
  const adminPage = await browser.newPage();
  const clientPage = await browser.newPage();

  await test.step('the admin activates the account that the operator created', async () => {
    await createAgencyWithCli(adminEmail);
    await activateAccount(adminPage, adminEmail);
    await expect(adminPage.getByRole('heading', { name: 'Prepara tu agencia' })).toBeVisible();
  });

  await test.step('the admin sets a bank’s rate', async () => {
    await pressButton(adminPage, 'Pon la tasa de tus bancos');
    await pressButton(adminPage, 'HSBC');
    await adminPage.getByLabel('Tasa de comisión').fill('1.2');
    await pressButton(adminPage, 'Guardar banco');
    await expect(adminPage.getByRole('button', { name: 'HSBC' })).toContainText('1.2');
    await pressButton(adminPage, 'Regresar');
  });

  await test.step('the admin completes the privacy notice', async () => {
    await pressButton(adminPage, 'Completa tu aviso de privacidad');
    await adminPage.getByLabel('Domicilio', { exact: true }).fill('Av. Constituyentes 120');
    await adminPage.getByLabel('Contacto de privacidad').fill('privacidad@example.com');
    await pressButton(adminPage, 'Guardar datos');
  });

  await test.step('the admin invites a broker, who activates the account', async () => {
    await pressButton(adminPage, 'Invita a tu equipo');
    await adminPage.getByLabel('Nombre', { exact: true }).fill('Mariana Solís');
    await adminPage.getByLabel('Correo', { exact: true }).fill(brokerEmail);
    await pressButton(adminPage, 'Enviar invitación');
    await activateAccount(brokerPage, brokerEmail);
    await expect(brokerPage.getByText('Nada pendiente hoy')).toBeVisible();
  });

  await test.step('the admin sets the broker’s goal', async () => {
    await pressButton(adminPage, 'Fija la meta del mes');
    await pressButton(adminPage, 'Mariana Solís');
    await adminPage.getByLabel('Monto por firmar').pressSequentially('5000000');
    await pressButton(adminPage, 'Guardar meta');
    await expect(adminPage.getByRole('button', { name: 'Mariana' })).toContainText('$5,000,000');
    await pressButton(adminPage, 'Regresar');
    await expect(getVisibleText(adminPage, '4 de 5')).toBeVisible();
  });

  await test.step('the broker registers a client and a credit', async () => {
    await pressButton(brokerPage, 'Acciones rápidas');
    await pressButton(brokerPage, 'Nuevo cliente');
    await brokerPage.getByLabel('Nombre completo').fill('Ángela Núñez Ríos');
    await brokerPage.getByLabel('Teléfono', { exact: true }).fill('55 5550 0142');
    await pressButton(brokerPage, 'Guardar y crear solicitud');
    await brokerPage.getByLabel('Banco', { exact: true }).selectOption({ label: 'Banorte' });
    await brokerPage.getByLabel('Valor del inmueble').pressSequentially('3000000');
    await brokerPage.getByLabel('Monto solicitado').pressSequentially('2600000');
    await pressButton(brokerPage, 'Guardar solicitud');
    await moveCredit(brokerPage, 'Integración');
  });

  await test.step('the client uploads the INE through the link', async () => {
    await pressButton(brokerPage, 'Enviar liga al cliente');
    await clientPage.goto(await takeSharedLink(brokerPage));
    await pressButton(clientPage, 'Subir INE');
    await pressButton(clientPage, 'Acepto el aviso');
    await chooseFiles(clientPage, [createPdf()]);
    await expect(clientPage.getByText('En revisión · 1 archivo')).toBeVisible();
  });

  await test.step('the broker approves it and shares the package', async () => {
    await returnToForeground(brokerPage);
    await getItemRow(brokerPage, 'INE').filter({ hasText: 'Por revisar' }).click();
    await waitForPage(brokerPage, 'página 1');
    await pressButton(brokerPage, 'Aprobar');
    await pressButton(brokerPage, 'Expediente para el banco');
    await pressButton(brokerPage, 'Compartir PDF');
    expect((await waitForSharedFile(brokerPage)).name).toBe('Expediente Ángela Núñez Ríos.pdf');
    await pressButton(brokerPage, /^Cerrar$/);
    await moveCredit(brokerPage, 'Enviado al banco');
  });

  await test.step('the broker chooses another bank’s offer', async () => {
    await pressButton(brokerPage, 'Ofertas de bancos');
    await pressButton(brokerPage, 'Agregar oferta');
    await brokerPage.getByLabel('Banco', { exact: true }).selectOption({ label: 'HSBC' });
    await brokerPage.getByRole('radio', { name: 'Autorizada' }).click();
    await brokerPage.getByRole('textbox', { name: 'Tasa anual' }).fill('10.10');
    await pressButton(brokerPage, 'Guardar oferta');
    await pressButton(brokerPage, 'Elegir HSBC');
    await pressButton(brokerPage, 'Elegir oferta');
    await pressButton(brokerPage, 'Regresar');
    await expect(getVisibleText(brokerPage, 'HSBC · Adquisición')).toBeVisible();
  });

  await test.step('the broker moves through the remaining stages and signs', async () => {
    for (const stageLabel of ['Autorizado', 'Avalúo', 'Formalización']) {
      await moveCredit(brokerPage, stageLabel);
    }
    await pressButton(brokerPage, 'Cambiar etapa');
    await brokerPage.getByLabel('Monto firmado').pressSequentially('2500000');
    await pressButton(brokerPage, 'Registrar firma');
    await pressButton(brokerPage, 'Listo');
    await clientPage.reload();
    await expect(clientPage.getByText(INVALID_LINK_MESSAGE)).toBeVisible();
  });

  await test.step('the broker sees the goal’s progress and the commission', async () => {
    await pressButton(brokerPage, 'Regresar');
    await expect(getVisibleText(brokerPage, '50%')).toBeVisible();
    await openTab(brokerPage, 'Números');
    await expect(brokerPage.getByRole('button', { name: 'Tu parte: $30,000' })).toBeVisible();
  });

  await test.step('the admin’s set-up card is gone', async () => {
    await returnToForeground(adminPage);
    await expect(adminPage.getByRole('heading', { name: 'Prepara tu agencia' })).toBeHidden();
  });

  await test.step('the admin collects the commission', async () => {
    await openTab(adminPage, 'Números');
    await pressButton(adminPage, 'Por cobrar: $30,000');
    await pressButton(adminPage, 'Ángela Núñez Ríos');
    await pressButton(adminPage, 'Marcar cobrada');
    await pressButton(adminPage, 'Guardar cobro');
    await expect(adminPage.getByRole('button', { name: 'Deshacer cobro' })).toBeVisible();
    await returnToForeground(brokerPage);
    await expect(brokerPage.getByRole('button', { name: 'Por cobrar: $0' })).toBeVisible();
  });

  await Promise.all([adminPage.close(), clientPage.close()]);
});
