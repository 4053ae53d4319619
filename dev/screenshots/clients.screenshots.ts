import {
  advanceCredit,
  captureScreen,
  createClient,
  createCredit,
  expect,
  failRequests,
  holdRequests,
  openApp,
  setOffline,
  test,
} from './support';

const LONG_NAME = 'María Guadalupe de los Ángeles Fernández de Castro Villaseñor';

test('client list', async ({ page, sampleBroker }) => {
  const releaseRequests = await holdRequests(page, /^\/clients$/);
  await openApp(page, sampleBroker, '/clients');
  await expect(page.getByRole('progressbar', { name: 'Cargando' })).toBeVisible();
  await captureScreen(page, 'clients-loading');

  await releaseRequests();
  await expect(page.getByText('Nuevo hoy').first()).toBeVisible();
  await captureScreen(page, 'clients');

  await page.getByRole('searchbox').fill('zacarías');
  await expect(page.getByText('Sin resultados')).toBeVisible();
  await captureScreen(page, 'clients-no-results');

  const restoreRequests = await failRequests(page, /^\/clients$/);
  await page.getByRole('searchbox').fill('luis');
  await expect(page.getByText('No se pudo cargar')).toBeVisible();
  await captureScreen(page, 'clients-error');

  await restoreRequests();
  await page.getByRole('button', { name: 'Borrar búsqueda' }).click();
  await setOffline(page, true);
  await expect(page.getByText('Sin conexión')).toBeVisible();
  await captureScreen(page, 'clients-offline');
});

test('client filters', async ({ page, sampleAdmin }) => {
  await openApp(page, sampleAdmin, '/clients');
  await page.getByRole('button', { name: 'Filtros' }).click();
  await page.getByRole('radio', { name: 'Banorte' }).click();
  await page.getByRole('radio', { name: 'Mariana Solís' }).click();
  await captureScreen(page, 'clients-filters');

  await page.getByRole('button', { name: 'Ver clientes' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'clients-filtered');
});

test('client form', async ({ page, agency }) => {
  await openApp(page, agency.admin, '/clients');
  await expect(page.getByText('Aún no tienes clientes')).toBeVisible();
  await captureScreen(page, 'clients-empty');

  await createClient(agency.admin);
  await page.getByRole('button', { name: 'Crear cliente' }).click();
  await page.getByRole('button', { name: 'Guardar cliente' }).click();
  await captureScreen(page, 'client-form-invalid');

  await page.getByLabel('Nombre completo').fill('Luis Ortega Salas');
  await page.getByLabel('Teléfono').fill('55 5550 0142');
  await page.getByLabel('CURP').fill('OXCA020709XYNYHNA1');
  await expect(page.getByRole('button', { name: 'Ver cliente' })).toBeVisible();
  await captureScreen(page, 'client-form-warnings');

  await page.getByRole('button', { name: 'Guardar cliente' }).click();
  await expect(page.getByText('Aún no tiene solicitudes')).toBeVisible();
  await captureScreen(page, 'client-new');

  await page.getByRole('button', { name: 'Más opciones' }).click();
  await page.getByRole('button', { name: 'Eliminar cliente' }).click();
  await expect(page.getByText('¿Eliminar a Luis Ortega?')).toBeVisible();
  await captureScreen(page, 'client-delete');
});

test('client detail', async ({ page, agency }) => {
  const { id: clientId } = await createClient(agency.broker, {
    fullName: LONG_NAME,
    email: 'maria.guadalupe.fernandez.villasenor@example.com',
    curp: 'OXCA020709XYNYHNA9',
  });
  const amounts = { requestedCents: 12_345_678_950, propertyValueCents: 15_000_000_000 };
  const credit = await createCredit(agency.broker, { clientId, ...amounts });
  await advanceCredit(agency.broker, credit.id, 'firmado');
  await openApp(page, agency.admin, '/clients');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'clients-long-name');

  await page.getByText(LONG_NAME).click();
  await expect(page.getByRole('button', { name: 'Llamar' })).toBeVisible();
  await captureScreen(page, 'client', { height: 960 });

  await page.getByRole('button', { name: 'Más opciones' }).click();
  await captureScreen(page, 'client-menu');

  await page.getByRole('button', { name: 'Archivar cliente' }).click();
  await expect(page.getByRole('button', { name: 'Restaurar' })).toBeVisible();
  await captureScreen(page, 'client-archived');
});
