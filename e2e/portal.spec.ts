import type { Page } from '@playwright/test';

import { abortRequests, API_URL, expect, setOffline, test, type TestUser } from './support';
import {
  chooseFiles,
  createCameraPhoto,
  createMislabeledHeic,
  createPdf,
  createPhoto,
  createProtectedPdf,
  getPortalItem,
  INVALID_LINK_MESSAGE,
  openNewPortal,
  throttleUploads,
  uploadFiles,
} from './support/portal';

const MEGABYTE = 1024 * 1024;
const UPLOAD_PATH = /\/upload$/;

async function listStoredFiles(broker: TestUser, creditPath: string) {
  const { documents } = await broker.api.get(creditPath);
  return documents.flatMap((document: { files: unknown[] }) => document.files);
}

function recordUploadRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', (request) => UPLOAD_PATH.test(request.url()) && urls.push(request.url()));
  return urls;
}

test('acceptance check 12: a 20 MB file is refused before upload', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker);
  const uploadRequests = recordUploadRequests(page);

  await uploadFiles(page, 'INE', [createPhoto(20 * MEGABYTE)]);

  await expect(page.getByRole('alert')).toContainText('El archivo pesa más de 15 MB');
  expect(uploadRequests).toEqual([]);
});

test('the type comes from the content, and a refused file does not stop the others', async ({
  page,
  agency,
}) => {
  await openNewPortal(page, agency.broker);
  const uploadRequests = recordUploadRequests(page);
  const webPage = { name: 'ine.pdf', mimeType: 'application/pdf', buffer: Buffer.from('<html>') };

  await uploadFiles(page, 'INE', [webPage, createMislabeledHeic(), createPhoto(15 * MEGABYTE)]);

  await expect(getPortalItem(page, 'INE')).toContainText('En revisión · 2 archivos');
  await expect(page.getByRole('alert')).toContainText('ine.pdf: Solo recibimos archivos JPG');
  expect(uploadRequests).toHaveLength(2);
});

test('the privacy notice is accepted once, before the first upload', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker, { hasConsent: false });

  await page.getByRole('button', { name: 'Subir INE' }).click();
  await page.getByRole('button', { name: 'Acepto el aviso' }).click();
  await expect(page.getByRole('dialog', { name: 'INE' })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Subir CURP' }).click();
  await expect(page.getByRole('dialog', { name: 'CURP' })).toBeVisible();
});

test('both sides of the INE are photographed in a row', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker);

  await page.getByRole('button', { name: 'Subir INE' }).click();
  await chooseFiles(page, [createPhoto()], 'Tomar foto');
  await page.getByRole('button', { name: 'Agregar otro' }).click();
  await chooseFiles(page, [createPhoto()], 'Tomar foto');

  await expect(getPortalItem(page, 'INE')).toContainText('En revisión · 2 archivos');
});

test('a camera photo is sent upright and scaled down', async ({ page, agency: { broker } }) => {
  const { creditPath } = await openNewPortal(page, broker);

  await page.getByRole('button', { name: 'Subir INE' }).click();
  await chooseFiles(page, [createCameraPhoto()], 'Tomar foto');
  await expect(getPortalItem(page, 'INE')).toContainText('En revisión');

  const [{ storageKey }] = await listStoredFiles(broker, creditPath);
  const response = await page.request.get(`${API_URL}/files/${storageKey}`, {
    headers: { Authorization: `Bearer ${broker.token}` },
  });
  const size = await page.evaluate(
    async (bytes) => {
      const { width, height } = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      return { width, height };
    },
    [...(await response.body())],
  );
  expect(size).toEqual({ width: 1920, height: 2560 });
});

test('a chosen photo is sent unchanged', async ({ page, agency: { broker } }) => {
  const { creditPath } = await openNewPortal(page, broker);
  const photo = createCameraPhoto();

  await uploadFiles(page, 'INE', [photo]);
  await expect(getPortalItem(page, 'INE')).toContainText('En revisión');

  expect(await listStoredFiles(broker, creditPath)).toMatchObject([
    { sizeBytes: photo.buffer.length },
  ]);
});

test('a page discarded while the camera was open says that the photo is lost', async ({
  page,
  agency,
}) => {
  await openNewPortal(page, agency.broker);
  await page.getByRole('button', { name: 'Subir INE' }).click();
  await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Tomar foto' }).click(),
  ]);

  await page.reload();

  await expect(page.getByRole('status')).toContainText('la foto no llegó');
});

test('one password opens every PDF that was chosen with it', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker);
  const statement = createProtectedPdf('clave');
  await uploadFiles(page, 'INE', [statement, statement]);

  await page.getByLabel('Contraseña del PDF').fill('clave');
  await page.keyboard.press('Enter');

  await expect(getPortalItem(page, 'INE')).toContainText('En revisión · 2 archivos');
});

test('a protected PDF is stored after the right password', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker);
  await uploadFiles(page, 'INE', [createProtectedPdf('clave')]);

  await page.getByLabel('Contraseña del PDF').fill('otra');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Esa contraseña no abre el PDF');
  await page.getByLabel('Contraseña del PDF').fill('clave');
  await page.getByRole('button', { name: 'Subir PDF' }).click();

  await expect(getPortalItem(page, 'INE')).toContainText('En revisión · 1 archivo');
});

test('a mistaken upload can be removed', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker);
  await uploadFiles(page, 'INE', [createPdf()]);

  await page.getByRole('button', { name: 'En revisión · 1 archivo' }).click();
  await page.getByRole('button', { name: /^Quitar PDF 1/ }).click();
  await page.getByRole('button', { name: 'Quitar archivo' }).click();

  await expect(page.getByRole('button', { name: 'Subir INE' })).toBeVisible();
});

test('a slow upload shows its progress and can be canceled', async ({ page, agency }) => {
  const { creditPath } = await openNewPortal(page, agency.broker);
  await throttleUploads(page, 100_000);
  await uploadFiles(page, 'INE', [createPhoto(5 * MEGABYTE), createPdf()]);

  await expect(page.getByText(/^Subiendo 1 de 2 · [1-9]\d?%$/)).toBeVisible();
  await page.getByRole('button', { name: 'Cancelar el envío de INE' }).click();

  await expect(page.getByRole('button', { name: 'Subir INE' })).toBeVisible();
  expect(await listStoredFiles(agency.broker, creditPath)).toEqual([]);
});

test('a failed upload is retried without choosing the file again', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker);
  const restoreRequests = await abortRequests(page, UPLOAD_PATH);
  await uploadFiles(page, 'INE', [createPdf()]);
  await expect(page.getByRole('alert')).toContainText('No hay conexión');

  await restoreRequests();
  await page.getByRole('button', { name: 'Reintentar el envío de INE' }).click();

  await expect(getPortalItem(page, 'INE')).toContainText('En revisión · 1 archivo');
});

test('a second document waits for the first', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker);
  await throttleUploads(page, 100_000);
  await uploadFiles(page, 'INE', [createPhoto(10 * MEGABYTE)]);
  await uploadFiles(page, 'CURP', [createPdf()]);
  await expect(getPortalItem(page, 'CURP')).toContainText('En espera');

  await page.getByRole('button', { name: 'Cancelar el envío de INE' }).click();

  await expect(getPortalItem(page, 'CURP')).toContainText('En revisión');
});

test('a failed upload is retried after a delay, with no tap', async ({ page, agency }) => {
  await page.clock.install();
  await openNewPortal(page, agency.broker);
  const restoreRequests = await abortRequests(page, UPLOAD_PATH);
  await uploadFiles(page, 'INE', [createPdf()]);
  await expect(page.getByRole('alert')).toContainText('No hay conexión');

  await restoreRequests();
  await page.clock.fastForward('00:30');

  await expect(getPortalItem(page, 'INE')).toContainText('En revisión · 1 archivo');
});

test('an upload resumes when the connection returns', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker);
  await setOffline(page, true);
  await uploadFiles(page, 'INE', [createPdf()]);
  await expect(page.getByRole('alert')).toContainText('No hay conexión');

  await setOffline(page, false);

  await expect(getPortalItem(page, 'INE')).toContainText('En revisión · 1 archivo');
});

test('a retry after a lost response stores no second copy', async ({ page, agency }) => {
  const { creditPath, url } = await openNewPortal(page, agency.broker);
  const file = createPdf();
  const [{ id: requirementId }] = (await agency.broker.api.get(creditPath)).documents;
  await page.route(
    UPLOAD_PATH,
    async (route) => {
      // Interception does not expose a file's bytes, so the request is rebuilt with its key.
      await page.request.post(`${url}/upload`, {
        headers: { 'Idempotency-Key': String(route.request().headers()['idempotency-key']) },
        multipart: { requirementId, file },
        failOnStatusCode: true,
      });
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  await uploadFiles(page, 'INE', [file]);

  await page.getByRole('button', { name: 'Reintentar el envío de INE' }).click();

  await expect(page.getByRole('status')).toHaveText('Recibimos 1 archivo de INE');
  expect(await listStoredFiles(agency.broker, creditPath)).toHaveLength(1);
});

test('a link revoked while its page is open ends in the invalid-link page', async ({
  page,
  agency,
}) => {
  const { creditPath } = await openNewPortal(page, agency.broker);
  await page.waitForLoadState('networkidle');
  await agency.broker.api.delete(`${creditPath}/portal-link`);

  await uploadFiles(page, 'INE', [createPdf()]);

  await expect(page.getByRole('heading', { name: INVALID_LINK_MESSAGE })).toBeVisible();
});

test('the first load is under 100 KB, all from our server', async ({ page, agency }) => {
  await openNewPortal(page, agency.broker);
  await page.waitForLoadState('networkidle');

  const transfers = await page.evaluate(() =>
    [...performance.getEntriesByType('navigation'), ...performance.getEntriesByType('resource')]
      .map((entry) => entry as PerformanceResourceTiming)
      .map(({ name, transferSize }) => ({ origin: new URL(name).origin, transferSize })),
  );

  expect(new Set(transfers.map(({ origin }) => origin))).toEqual(new Set([API_URL]));
  expect(transfers.reduce((total, { transferSize }) => total + transferSize, 0)).toBeLessThan(
    100_000,
  );
});
