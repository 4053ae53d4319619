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

test('credit detail', async ({ page, sampleBroker }) => {
  const { items } = await sampleBroker.api.get('/credits?q=angela+nunez');
  const releaseRequests = await holdRequests(page, /^\/credits\//);
  await openApp(page, sampleBroker, `/credits/${items[0].id}`);
  await expect(page.getByRole('progressbar', { name: 'Cargando' })).toBeVisible();
  await captureScreen(page, 'credit-loading');

  await releaseRequests();
  await expect(page.getByText('Monto solicitado')).toBeVisible();
  await captureScreen(page, 'credit');

  await page.getByRole('tab', { name: 'Historial' }).click();
  await expect(page.getByText('Pasó de Prospecto a Integración')).toBeAttached();
  await captureScreen(page, 'credit-history');

  await page.getByRole('button', { name: 'Agregar nota' }).click();
  await page.getByRole('textbox', { name: 'Nota' }).fill('Prefiere que le llamen por la tarde.');
  await failRequests(page, /\/notes$/);
  await page.getByRole('button', { name: 'Guardar nota' }).click();
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'note-form-error');

  await page.getByRole('button', { name: 'Cerrar' }).click();
  await page.getByRole('button', { name: 'Descartar' }).click();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Cambiar etapa' }).click();
  await captureScreen(page, 'credit-offline');
});

test('missing credit', async ({ page, sampleBroker }) => {
  await openApp(page, sampleBroker, `/credits/${sampleBroker.id}`);
  await expect(page.getByText('Puede que se haya eliminado')).toBeVisible();
  await captureScreen(page, 'credit-not-found');
});

test('credit form', async ({ page, agency }) => {
  await createClient(agency.broker);
  await openApp(page, agency.admin, '/sheets/credit-form');
  await expect(page.getByText('Ángela Núñez Ríos')).toBeVisible();
  await captureScreen(page, 'credit-form-client');

  await page.getByText('Ángela Núñez Ríos').click();
  await page.getByLabel('Banco', { exact: true }).selectOption({ label: 'Banorte' });
  await page.getByLabel('Valor del inmueble').fill('3000000');
  await page.getByLabel('Monto solicitado').fill('3100000');
  await page.getByLabel('Monto solicitado').blur();
  await captureScreen(page, 'credit-form-invalid');

  await page.getByLabel('Monto solicitado').fill('2600000');
  await page.getByRole('radio', { name: 'Otro' }).click();
  await page.getByLabel('Asesor', { exact: true }).selectOption({ label: agency.otherBroker.name });
  await page.getByRole('button', { name: 'Guardar solicitud' }).click();
  await captureScreen(page, 'credit-form-reassign');

  await page.getByRole('button', { name: 'Reasignar' }).click();
  await expect(page.getByText('Sigue: Integración')).toBeVisible();
  await captureScreen(page, 'credit-new');
});

test('stage moves', async ({ page, agency }) => {
  const { id } = await createCredit(agency.broker);
  await openApp(page, agency.broker, `/credits/${id}?section=history`);
  await page.getByRole('button', { name: 'Cambiar etapa' }).click();
  await page.getByLabel('Nota (opcional)').fill('El banco pidió más ingresos.');
  await captureScreen(page, 'stage-change');

  await advanceCredit(agency.admin, id, 'integracion');
  await page.getByRole('button', { name: 'Pasar a Integración' }).click();
  await expect(page.getByText('Ahora está en Integración.')).toBeVisible();
  await captureScreen(page, 'stage-conflict');

  await page.getByRole('button', { name: 'Continuar desde Integración' }).click();
  await page.getByRole('radio', { name: 'Rechazado' }).click();
  await page.getByRole('button', { name: 'Marcar como rechazado' }).click();
  await expect(page.getByText('Pasó de Integración a Rechazado')).toBeAttached();
  await captureScreen(page, 'credit-rejected');

  await page.getByRole('button', { name: 'Cambiar etapa' }).click();
  await page.getByRole('radio', { name: 'Cancelado' }).click();
  await captureScreen(page, 'stage-cancel');
});

test('signing', async ({ page, agency }) => {
  const { id: clientId } = await createClient(agency.broker, {
    fullName: 'María Guadalupe de los Ángeles Fernández de Castro Villaseñor',
  });
  const amounts = { requestedCents: 12_500_000_000, propertyValueCents: 15_000_000_000 };
  const { id } = await createCredit(agency.broker, { clientId, ...amounts });
  await advanceCredit(agency.broker, id, 'formalizacion');
  await openApp(page, agency.admin, `/credits/${id}?section=history`);
  await page.getByRole('button', { name: 'Cambiar etapa' }).click();
  await page.getByRole('button', { name: 'Registrar firma' }).click();
  await captureScreen(page, 'stage-signing');

  await page.getByLabel('Monto firmado').fill('1234567895');
  await page.getByText('Es más de lo solicitado').scrollIntoViewIfNeeded();
  await captureScreen(page, 'stage-signing-warning');

  await page.getByLabel('Monto firmado').fill('123456789.50');
  await page.getByRole('button', { name: 'Registrar firma' }).click();
  await expect(page.getByText('¡Crédito firmado!')).toBeVisible();
  await captureScreen(page, 'stage-celebration');

  await page.getByRole('button', { name: 'Listo' }).click();
  await captureScreen(page, 'credit-signed');

  await page.getByRole('button', { name: 'Más opciones' }).click();
  await captureScreen(page, 'credit-menu');

  await page.getByRole('button', { name: 'Corregir firma' }).click();
  await expect(page.getByLabel('Motivo')).toBeVisible();
  await captureScreen(page, 'signing-correction');

  await page.getByRole('button', { name: 'Cerrar' }).click();
  await page.getByRole('button', { name: 'Más opciones' }).click();
  await page.getByRole('button', { name: 'Deshacer último cambio' }).click();
  await expect(page.getByLabel('Motivo')).toBeVisible();
  await captureScreen(page, 'stage-revert');
});
