import {
  advanceCredit,
  createAgency,
  createClient,
  createCredit,
  expect,
  findBank,
  openApp,
  test,
} from './support';

test('acceptance check 4: Hoy shows 50% after signing half of the goal', async ({
  page,
  agency: { admin, broker },
}) => {
  await openApp(page, admin, '/settings');
  await page.getByRole('button', { name: 'Metas' }).click();
  await page.getByRole('button', { name: broker.name }).click();
  await page.getByLabel('Monto por firmar').pressSequentially('5000000');
  await page.getByRole('button', { name: 'Guardar meta' }).click();
  await expect(page.getByRole('button', { name: broker.name })).toContainText('$5,000,000');

  const credit = await createCredit(broker);
  await advanceCredit(broker, credit.id, 'formalizacion');
  await openApp(page, broker, `/credits/${credit.id}`);
  await page.getByRole('button', { name: 'Cambiar etapa' }).click();
  await page.getByLabel('Monto firmado').pressSequentially('2500000');
  await page.getByRole('button', { name: 'Registrar firma' }).click();
  await page.getByRole('button', { name: 'Listo' }).click();
  await page.getByRole('button', { name: 'Regresar' }).click();

  await expect(page.getByText('50%', { exact: true })).toBeVisible();
});

test('acceptance check 9: inviting past the seat limit is blocked', async ({ page }) => {
  const { admin } = await createAgency({ seatLimit: 2 });
  await openApp(page, admin, '/settings');
  await page.getByRole('button', { name: 'Usuarios 2 de 2' }).click();

  await page.getByRole('button', { name: 'Invitar usuario' }).click();
  await page.getByLabel('Nombre', { exact: true }).fill('Paola Ibarra');
  await page.getByLabel('Correo', { exact: true }).fill('paola@example.com');
  await page.getByRole('button', { name: 'Enviar invitación' }).click();

  await expect(page.getByRole('alert')).toHaveText('Tu plan permite 2 usuarios');
  expect((await admin.api.get('/team')).invitations).toEqual([]);
});

test('deactivating a broker hands the clients to the successor', async ({ page, agency }) => {
  const client = await createClient(agency.broker);
  await openApp(page, agency.admin, '/settings/users');

  await page.getByRole('button', { name: agency.broker.name }).click();
  await page.getByRole('button', { name: 'Desactivar' }).click();
  await page
    .getByLabel('¿Quién se queda con sus clientes?')
    .selectOption({ label: agency.otherBroker.name });
  await page.getByRole('button', { name: 'Desactivar a Mariana' }).click();

  await expect(page.getByRole('heading', { name: 'Desactivados' })).toBeVisible();
  expect((await agency.admin.api.get(`/clients/${client.id}`)).ownerUserId).toBe(
    agency.otherBroker.id,
  );
});

test('an admin reassigns one client', async ({ page, agency }) => {
  const client = await createClient(agency.broker);
  await openApp(page, agency.admin, `/sheets/reassign-client?clientId=${client.id}`);

  await page.getByLabel('Nuevo asesor').selectOption({ label: agency.otherBroker.name });
  await page.getByRole('button', { name: 'Reasignar' }).click();

  await expect(page.getByText('Cliente reasignado')).toBeVisible();
  expect((await agency.admin.api.get(`/clients/${client.id}`)).ownerUserId).toBe(
    agency.otherBroker.id,
  );
});

test('a document added to a template appears in new credits only', async ({ page, agency }) => {
  const oldCredit = await createCredit(agency.broker);
  await openApp(page, agency.admin, '/settings/templates/adquisicion');

  await page.getByRole('button', { name: 'Agregar documento' }).click();
  await page.getByLabel('Nombre del documento').fill('Acta de matrimonio');
  await page.getByRole('button', { name: 'Guardar documento' }).click();
  await expect(page.getByRole('button', { name: 'Acta de matrimonio' })).toBeVisible();

  const newCredit = await createCredit(agency.broker);
  const addedDocument = expect.objectContaining({ label: 'Acta de matrimonio' });
  expect((await agency.broker.api.get(`/credits/${newCredit.id}`)).documents).toContainEqual(
    addedDocument,
  );
  expect((await agency.broker.api.get(`/credits/${oldCredit.id}`)).documents).not.toContainEqual(
    addedDocument,
  );
});

test('deleting an edited bank closes its sheet with no further prompt', async ({
  page,
  agency,
}) => {
  await openApp(page, agency.admin, '/settings/banks');
  await page.getByRole('button', { name: 'Afirme' }).click();
  await page.getByLabel('Tasa de comisión').fill('1');

  await page.getByRole('button', { name: 'Eliminar banco' }).click();
  await page.getByRole('button', { name: 'Eliminar', exact: true }).click();

  await expect(page).toHaveURL('/settings/banks');
  expect(await findBank(agency.admin, 'Afirme')).toBeUndefined();
});

test('admins who demote themselves return to Ajustes as brokers', async ({ page, agency }) => {
  await agency.admin.api.patch(`/users/${agency.broker.id}`, { role: 'admin' });
  await openApp(page, agency.admin, '/settings');
  await page.getByRole('button', { name: 'Usuarios 3 de 3' }).click();

  await page.getByRole('button', { name: `${agency.admin.name} (tú)` }).click();
  await page.getByRole('button', { name: 'Cambiar a asesor' }).click();
  await page.getByRole('button', { name: 'Cambiar rol' }).click();

  await expect(page).toHaveURL('/settings');
  await expect(page.getByRole('heading', { name: 'Tu agencia' })).toBeHidden();
});

test("the agency form opens with another admin's latest changes", async ({ page, agency }) => {
  await openApp(page, agency.admin, '/settings');
  await page.getByRole('button', { name: 'Datos de la agencia' }).click();
  await expect(page.getByLabel('Domicilio')).toBeVisible();
  await page.getByRole('button', { name: 'Cerrar', exact: true }).click();
  await expect(page.getByLabel('Domicilio')).toBeHidden();

  await agency.admin.api.patch('/agency', { address: 'Av. Coyoacán 1435' });
  await page.getByRole('button', { name: 'Datos de la agencia' }).click();

  await expect(page.getByLabel('Domicilio')).toHaveValue('Av. Coyoacán 1435');
});
