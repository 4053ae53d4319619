import {
  approveSamples,
  getItemPath,
  getItemRow,
  getSamplePath,
  pickFiles,
  uploadSamples,
  waitForPage,
} from '../../e2e/support/documents';
import {
  advanceCredit,
  captureScreen,
  createCredit,
  denyPermissions,
  expect,
  failRequests,
  holdRequests,
  openApp,
  test,
  type TestUser,
} from './support';

async function findSampleCredit(user: TestUser, clientName: string) {
  const { items } = await user.api.get(`/clients?q=${encodeURIComponent(clientName)}`);
  const client = await user.api.get(`/clients/${items[0].id}`);
  return user.api.get(`/credits/${client.credits[0].id}`);
}

test('the checklist and its viewer', async ({ page, sampleBroker }) => {
  const credit = await findSampleCredit(sampleBroker, 'Ángela Núñez Ríos');
  await openApp(page, sampleBroker, `/credits/${credit.id}`);
  await expect(getItemRow(page, 'INE')).toBeVisible();
  await captureScreen(page, 'documents-checklist', { height: 1900 });

  await getItemRow(page, 'INE').click();
  await waitForPage(page, 'INE, archivo 1');
  await captureScreen(page, 'documents-viewer');

  await page.getByRole('button', { name: 'Opciones del documento' }).click();
  await captureScreen(page, 'documents-viewer-menu');
  await page.getByRole('button', { name: 'Mover este archivo' }).click();
  await expect(page.getByText('Mover a')).toBeVisible();
  await captureScreen(page, 'documents-move');
  await page.getByRole('button', { name: 'Cerrar' }).click();

  await page.getByRole('button', { name: 'Rechazar' }).click();
  await page.getByRole('radio', { name: 'No se lee bien' }).click();
  await page.getByRole('radio', { name: 'Solo el archivo 1' }).click();
  await captureScreen(page, 'documents-reject');
  await page.getByRole('radio', { name: 'Falta el reverso' }).click();
  await captureScreen(page, 'documents-reject-incomplete');

  await page.goto(getItemPath(credit, 'Comprobante de domicilio'));
  await waitForPage(page, 'archivo 1');
  await captureScreen(page, 'documents-viewer-rejected');
});

test('the viewer in its other states', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  const itemPath = getItemPath(credit, 'Estados de cuenta');
  await approveSamples(broker, itemPath, 'estado-de-cuenta.pdf', 'estado-de-cuenta.pdf');
  const restoreRequests = await failRequests(page, /\/pages\//);
  await openApp(page, broker, itemPath);
  await expect(page.getByRole('button', { name: 'Reintentar' })).toBeVisible();
  await captureScreen(page, 'documents-viewer-error');
  await restoreRequests();

  await page.goto(getItemPath(credit, 'INE'));
  await expect(page.getByText('Sin archivos')).toBeVisible();
  await captureScreen(page, 'documents-viewer-empty');

  await broker.api.patch(itemPath, { label: 'Estados de cuenta', validityDays: 3 });
  await page.goto(itemPath);
  await waitForPage(page, 'archivo 1, página 1');
  await captureScreen(page, 'documents-viewer-expiring');
  await page.getByRole('button', { name: 'Pedir de nuevo' }).click();
  await captureScreen(page, 'documents-reopen');

  await advanceCredit(broker, credit.id, 'firmado');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Pedir de nuevo' })).toBeHidden();
  await waitForPage(page, 'archivo 1, página 1');
  await captureScreen(page, 'documents-viewer-signed');
});

test('uploads', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}`);
  await getItemRow(page, 'INE').click();
  await captureScreen(page, 'documents-upload-sources');

  await denyPermissions(page, ['camera']);
  await page.getByRole('button', { name: 'Tomar foto' }).click();
  await expect(page.getByText('Sin permiso para usar la cámara')).toBeVisible();
  await captureScreen(page, 'documents-permission');
  await page.getByRole('button', { name: 'Cerrar' }).click();

  await pickFiles(page, 'CURP', await getSamplePath('estado-protegido.pdf'));
  await expect(page.getByText('Escribir contraseña')).toBeVisible();
  await pickFiles(page, 'Acta de nacimiento', {
    name: 'acta escaneada.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(16 * 1024 * 1024),
  });
  await holdRequests(page, /\/file$/);
  await pickFiles(page, 'INE', [
    await getSamplePath('ine-frente.jpg'),
    await getSamplePath('ine-reverso.heic'),
  ]);
  await expect(page.getByText('Subiendo 1 de 2')).toBeVisible();
  await captureScreen(page, 'documents-uploading', { height: 1300 });

  await page.getByRole('button', { name: 'Escribir contraseña' }).click();
  await captureScreen(page, 'documents-pdf-password');
});

test('checklist edits', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  const itemPath = getItemPath(credit, 'Comprobante de domicilio');
  await uploadSamples(broker, itemPath, 'ine-frente.jpg');
  await openApp(page, broker, `/sheets/co-borrower-form?creditId=${credit.id}`);
  await page
    .getByLabel('Nombre completo')
    .fill('María Guadalupe de los Ángeles Fernández de Córdova');
  await captureScreen(page, 'documents-co-borrower');
  await page.getByRole('button', { name: 'Guardar coacreditado' }).click();
  await expect(page.getByText('Coacreditado agregado')).toBeVisible();

  await page.goto(`/sheets/document-form?creditId=${credit.id}`);
  await expect(page.getByText('Del coacreditado')).toBeVisible();
  await captureScreen(page, 'documents-item-form');

  await page.goto(itemPath);
  await page.getByRole('button', { name: 'Opciones del documento' }).click();
  await page.getByRole('button', { name: 'Editar o quitar documento' }).click();
  await page.getByRole('button', { name: 'Quitar de la lista' }).click();
  await captureScreen(page, 'documents-item-removal');
});

test('the package', async ({ page, sampleBroker }) => {
  const completeCredit = await findSampleCredit(sampleBroker, 'Sofía Treviño Garza');
  await openApp(page, sampleBroker, `/credits/${completeCredit.id}`);
  await expect(getItemRow(page, 'INE')).toBeVisible();
  await captureScreen(page, 'documents-checklist-complete');
  await page.getByRole('button', { name: 'Expediente para el banco' }).click();
  await holdRequests(page, /package/);
  await page.getByRole('button', { name: 'Compartir PDF' }).click();
  await captureScreen(page, 'documents-package-building');

  const credit = await findSampleCredit(sampleBroker, 'Ángela Núñez Ríos');
  await page.goto(`/sheets/document-package?creditId=${credit.id}`);
  await expect(page.getByText('por aprobar')).toBeVisible();
  await captureScreen(page, 'documents-package-incomplete');
});

test('the package with nothing approved', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/sheets/document-package?creditId=${credit.id}`);
  await expect(page.getByText('Aún no hay documentos aprobados')).toBeVisible();
  await captureScreen(page, 'documents-package-empty');
});
