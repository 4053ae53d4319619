import type { Page } from '@playwright/test';

import { advanceCredit, createClient, createCredit, expect, openApp, test } from './support';
import { getVisibleText } from './support/interactions';

async function submitCreditForm(page: Page, requestedAmount: string) {
  await page.getByLabel('Banco', { exact: true }).selectOption({ label: 'Banorte' });
  await page.getByLabel('Valor del inmueble').pressSequentially('3000000');
  await page.getByLabel('Monto solicitado').pressSequentially(requestedAmount);
  await page.getByRole('button', { name: 'Guardar solicitud' }).click();
}

test('acceptance check 1: a new credit starts in prospecto and shows its amount in full', async ({
  page,
  agency,
}) => {
  await openApp(page, agency.broker, '/clients');

  await page.getByRole('button', { name: 'Crear cliente' }).click();
  await page.getByLabel('Nombre completo').fill('Ángela Núñez Ríos');
  await page.getByLabel('Teléfono').fill('+52 1 55 5550 0142');
  await page.getByRole('button', { name: 'Guardar cliente' }).click();
  await page.getByRole('button', { name: 'Nueva solicitud de crédito' }).click();
  await submitCreditForm(page, '2600000');

  await expect(page.getByRole('button', { name: 'Cambiar etapa' })).toBeVisible();
  await expect(getVisibleText(page, 'Prospecto')).toBeVisible();
  await expect(getVisibleText(page, '$2,600,000')).toBeVisible();
});

test('acceptance check 2: a requested amount above the property value blocks saving', async ({
  page,
  agency,
}) => {
  const client = await createClient(agency.broker);
  await openApp(page, agency.broker, `/sheets/credit-form?clientId=${client.id}`);

  await submitCreditForm(page, '3100000');

  await expect(page.getByText('No puede ser mayor que el valor del inmueble.')).toBeVisible();
  expect((await agency.broker.api.get('/credits')).items).toEqual([]);
});

test('acceptance check 3: signing is refused until it has an amount and a date', async ({
  page,
  agency,
}) => {
  const { id } = await createCredit(agency.broker);
  await advanceCredit(agency.broker, id, 'formalizacion');
  await openApp(page, agency.broker, `/credits/${id}?section=history`);

  await page.getByRole('button', { name: 'Cambiar etapa' }).click();
  await page.getByRole('button', { name: 'Registrar firma' }).click();
  await expect(page.getByText('Escribe el monto.')).toBeVisible();
  expect((await agency.broker.api.get(`/credits/${id}`)).stage).toBe('formalizacion');

  await page.getByLabel('Monto firmado').pressSequentially('2500000');
  await page.getByRole('button', { name: 'Registrar firma' }).click();
  await page.getByRole('button', { name: 'Listo' }).click();

  await expect(page.getByText('Pasó de Formalización a Firmado')).toBeVisible();
  await expect(getVisibleText(page, '$2,500,000')).toBeVisible();
});

test('an edit keeps what another user changed while the form was open', async ({
  page,
  agency,
}) => {
  const { id } = await createCredit(agency.broker);
  await openApp(page, agency.broker, `/sheets/credit-form?creditId=${id}`);
  await page.getByRole('radio', { name: '15 años' }).click();
  await agency.admin.api.patch(`/credits/${id}`, { requestedCents: 240_000_000 });

  await page.getByRole('button', { name: 'Guardar solicitud' }).click();

  await expect(page.getByText('Cambios guardados')).toBeVisible();
  expect(await agency.broker.api.get(`/credits/${id}`)).toMatchObject({
    requestedCents: 240_000_000,
    termYears: 15,
  });
});

test('a move that another user made first is not repeated', async ({ page, agency }) => {
  const { id } = await createCredit(agency.broker);
  await openApp(page, agency.broker, `/credits/${id}`);
  await page.getByRole('button', { name: 'Cambiar etapa' }).click();
  await page.getByLabel('Nota (opcional)').fill('Ya mandó su INE');
  await advanceCredit(agency.admin, id, 'integracion');

  await page.getByRole('button', { name: 'Pasar a Integración' }).click();

  await expect(page.getByText('Ahora está en Integración.')).toBeVisible();
  expect((await agency.broker.api.get(`/credits/${id}`)).stage).toBe('integracion');
});

test('an admin reverts a signing, with the reason in the history', async ({ page, agency }) => {
  const { id } = await createCredit(agency.broker);
  await advanceCredit(agency.broker, id, 'firmado');
  await openApp(page, agency.admin, `/credits/${id}?section=history`);

  await page.getByRole('button', { name: 'Más opciones' }).click();
  await page.getByRole('button', { name: 'Deshacer último cambio' }).click();
  await page.getByLabel('Motivo').fill('Era otro cliente');
  await page.getByRole('button', { name: 'Deshacer cambio' }).click();

  await expect(page.getByText('Sigue: Firmado')).toBeVisible();
  await expect(getVisibleText(page, 'Era otro cliente')).toBeVisible();
});

test('an admin who picks another broker reassigns the client after confirming', async ({
  page,
  agency,
}) => {
  const { id, clientId } = await createCredit(agency.broker);
  await openApp(page, agency.admin, `/credits/${id}`);
  await page.getByRole('button', { name: 'Más opciones' }).click();
  await page.getByRole('button', { name: 'Editar solicitud' }).click();

  await page.getByLabel('Asesor', { exact: true }).selectOption({ label: agency.otherBroker.name });
  await page.getByRole('button', { name: 'Guardar solicitud' }).click();
  await page.getByRole('button', { name: 'Reasignar' }).click();

  await expect(page.getByText(`Asesor: ${agency.otherBroker.name}`)).toBeVisible();
  const client = await agency.otherBroker.api.get(`/clients/${clientId}`);
  expect(client.ownerUserId).toBe(agency.otherBroker.id);
});
