import type { Page } from '@playwright/test';

import { advanceCredit, createClient, createCredit, expect, openApp, test } from './support';

function getClientCard(page: Page, name: string) {
  return page.getByRole('button', { name });
}

async function chooseMenuAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Más opciones' }).last().click();
  await page.getByRole('button', { name }).click();
}

test("acceptance check 10: a broker's search does not find another broker's client", async ({
  page,
  agency,
}) => {
  await createClient(agency.broker);
  await createClient(agency.otherBroker, { fullName: 'Luis Ortega Salas', phone: '5555500199' });
  await openApp(page, agency.broker, '/clients');
  await expect(getClientCard(page, 'Ángela Núñez Ríos')).toBeVisible();

  await page.getByRole('searchbox').fill('Luis Ortega');

  await expect(page.getByText('Sin resultados')).toBeVisible();
  await expect(getClientCard(page, 'Luis Ortega Salas')).toBeHidden();
});

test('the search button on Hoy leads to a search that ignores accents and word order', async ({
  page,
  agency,
}) => {
  await createClient(agency.broker);
  await createClient(agency.broker, { fullName: 'Luis Ortega Salas', phone: '5555500199' });
  await openApp(page, agency.broker);
  await page.getByRole('button', { name: 'Buscar' }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(getClientCard(page, 'Luis Ortega Salas')).toBeVisible();

  await page.keyboard.type('nunez angela');

  await expect(getClientCard(page, 'Luis Ortega Salas')).toBeHidden();
  await expect(getClientCard(page, 'Ángela Núñez Ríos')).toBeVisible();
});

test('scrolling past the first page loads the rest of the clients', async ({ page, agency }) => {
  for (let number = 1; number <= 55; number++) {
    await createClient(agency.broker, { fullName: `Cliente ${String(number).padStart(2, '0')}` });
  }
  await openApp(page, agency.broker, '/clients');
  await getClientCard(page, 'Cliente 55').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getClientCard(page, 'Cliente 01')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('an edited name shows in the list after going back', async ({ page, agency }) => {
  await createClient(agency.broker);
  await openApp(page, agency.broker, '/clients');
  await getClientCard(page, 'Ángela Núñez Ríos').click();

  await page.getByRole('button', { name: 'Editar cliente' }).click();
  await page.getByLabel('Nombre completo').fill('<b>Ana</b> & "Luis"');
  await page.getByRole('button', { name: 'Guardar cambios' }).click();
  await page.getByRole('button', { name: 'Regresar' }).click();

  await expect(getClientCard(page, '<b>Ana</b> & "Luis"')).toBeVisible();
});

test('deleting a client from one of its credits returns to a list without it', async ({
  page,
  agency,
}) => {
  const credit = await createCredit(agency.broker);
  await openApp(page, agency.broker, `/credits/${credit.id}`);
  await chooseMenuAction(page, 'Ver cliente');
  await expect(page.getByRole('button', { name: 'Editar cliente' })).toBeVisible();

  await chooseMenuAction(page, 'Eliminar cliente');
  await page.getByRole('button', { name: 'Eliminar', exact: true }).click();

  await expect(page.getByText('Aún no tienes clientes')).toBeVisible();
});

test('an archived client is found with its filter and restored', async ({ page, agency }) => {
  const credit = await createCredit(agency.broker);
  await advanceCredit(agency.broker, credit.id, 'firmado');
  await agency.broker.api.post(`/clients/${credit.clientId}/archive`);
  await openApp(page, agency.broker, '/clients');

  await page.getByRole('button', { name: 'Filtros' }).click();
  await page.getByRole('switch', { name: 'Archivados' }).click();
  await page.getByRole('button', { name: 'Ver clientes' }).click();
  await getClientCard(page, 'Ángela Núñez Ríos').click();
  await page.getByRole('button', { name: 'Restaurar' }).click();
  await page.getByRole('button', { name: 'Regresar' }).click();
  await page.getByRole('button', { name: 'Quitar filtro Archivados' }).click();

  await expect(getClientCard(page, 'Ángela Núñez Ríos')).toBeVisible();
});
