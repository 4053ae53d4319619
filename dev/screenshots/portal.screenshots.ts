import {
  createPdf,
  createPhoto,
  createProtectedPdf,
  openNewPortal,
  throttleUploads,
  uploadFiles,
} from '../../e2e/support/portal';
import { abortRequests, captureScreen, expect, test, type TestUser } from './support';

/** Leaves four items in the checklist: in review, approved, rejected and missing. */
async function arrangeChecklist(broker: TestUser, creditPath: string) {
  await broker.api.patch('/me', { phone: '5555500199' });
  await broker.api.post(`${creditPath}/stage`, { fromStage: 'prospecto', toStage: 'integracion' });
  const { buffer } = createPdf();
  const reviewByLabel: Record<string, object | null> = {
    INE: null,
    'Acta de nacimiento': { status: 'approved' },
    'Comprobante de domicilio': {
      status: 'rejected',
      rejectReason: 'Tiene más de 3 meses. Sube uno reciente.',
    },
  };
  for (const { id, label } of (await broker.api.get(creditPath)).documents) {
    const itemPath = `${creditPath}/documents/${id}`;
    if (label in reviewByLabel) {
      const form = new FormData();
      form.set('file', new Blob([new Uint8Array(buffer)]));
      const { files } = await broker.api.post(`${itemPath}/file`, form);
      const review = reviewByLabel[label];
      if (review)
        await broker.api.post(`${itemPath}/review`, { ...review, fileIds: [files[0].id] });
    } else if (label !== 'Estados de cuenta') {
      await broker.api.delete(itemPath);
    }
  }
}

test('the first visit', async ({ page, agency: { broker } }) => {
  const { url } = await openNewPortal(page, broker, { hasConsent: false });
  await captureScreen(page, 'portal-new');

  await page.getByRole('button', { name: 'Subir INE' }).click();
  await captureScreen(page, 'portal-consent');
  await page.getByRole('button', { name: 'Acepto el aviso' }).click();
  await expect(page.getByRole('button', { name: 'Tomar foto' })).toBeVisible();
  await captureScreen(page, 'portal-source');

  await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Tomar foto' }).click(),
  ]);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Cerrar aviso' })).toBeVisible();
  await captureScreen(page, 'portal-photo-lost');

  await page.goto(`${url}/privacy`);
  await captureScreen(page, 'portal-privacy');
  await page.goto(`${url}0`);
  await captureScreen(page, 'portal-invalid');
});

test('uploads', async ({ page, agency: { broker } }) => {
  const { creditPath } = await openNewPortal(page, broker);
  await arrangeChecklist(broker, creditPath);
  await page.reload();

  const restoreRequests = await abortRequests(page, /\/upload$/);
  await uploadFiles(page, 'Estados de cuenta', [createPhoto(16_000_000), createPdf()]);
  await expect(page.getByRole('button', { name: /^Reintentar/ })).toBeVisible();
  await captureScreen(page, 'portal-failed');
  await page.getByRole('button', { name: /^Cancelar el envío/ }).click();
  await restoreRequests();

  await throttleUploads(page, 100_000);
  await uploadFiles(page, 'Estados de cuenta', [createPhoto(6_000_000), createPdf()]);
  await expect(page.getByText(/^Subiendo 1 de 2 · [1-9]\d%/)).toBeVisible();
  await captureScreen(page, 'portal-uploading');
  await page.getByRole('button', { name: /^Cancelar el envío/ }).click();

  await uploadFiles(page, 'Estados de cuenta', [createProtectedPdf('clave')]);
  await page.getByLabel('Contraseña del PDF').fill('otra');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'portal-password');
  await page.getByLabel('Contraseña del PDF').fill('clave');
  await page.keyboard.press('Enter');

  await uploadFiles(page, 'Comprobante de domicilio', [createPhoto(), createPdf()]);
  await page.getByRole('button', { name: 'En revisión · 2 archivos' }).click();
  await captureScreen(page, 'portal-complete', { height: 1000 });

  await page.getByRole('button', { name: /^Quitar Foto 1/ }).click();
  await captureScreen(page, 'portal-remove');
});

test('a rejected credit', async ({ page, agency: { broker } }) => {
  const { creditPath } = await openNewPortal(page, broker);
  await broker.api.post(`${creditPath}/stage`, { fromStage: 'prospecto', toStage: 'rechazado' });
  await page.reload();
  await captureScreen(page, 'portal-other-options');
});
