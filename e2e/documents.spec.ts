import { readFile } from 'node:fs/promises';

import { abortRequests, createCredit, expect, openApp, test, waitForSharedFile } from './support';
import {
  approveSamples,
  getItemPath,
  getItemRow,
  getSamplePath,
  PDF_PASSWORD,
  pickFiles,
  uploadSamples,
  waitForPage,
} from './support/documents';

test('a broker uploads a JPEG and a HEIC, sees both and approves them', async ({
  page,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}`);

  await pickFiles(page, 'INE', [
    await getSamplePath('ine-frente.jpg'),
    await getSamplePath('ine-reverso.heic'),
  ]);
  await expect(getItemRow(page, 'INE')).toContainText('2 archivos');
  await getItemRow(page, 'INE').click();
  await waitForPage(page, 'INE, archivo 1, página 1');
  await page.getByRole('button', { name: 'Página siguiente' }).click();
  await waitForPage(page, 'INE, archivo 2, página 1');
  await page.getByRole('button', { name: 'Aprobar los 2' }).click();

  await expect(getItemRow(page, 'INE')).toContainText('Aprobado');
});

test('a review leads to the next item, and the last one back to the checklist', async ({
  page,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  for (const label of ['INE', 'Predial']) {
    await uploadSamples(broker, getItemPath(credit, label), 'ine-frente.jpg');
  }
  await openApp(page, broker, `/credits/${credit.id}`);
  await getItemRow(page, 'INE').click();

  for (const [label, reason] of [
    ['INE', 'No se lee bien'],
    ['Predial', 'Es otro documento'],
  ]) {
    await expect(page.getByRole('heading', { name: label })).toBeVisible();
    await page.getByRole('button', { name: 'Rechazar', exact: true }).click();
    await page.getByRole('radio', { name: reason }).click();
    await page.getByRole('button', { name: 'Rechazar y pedir otro' }).click();
  }

  await expect(getItemRow(page, 'INE')).toContainText('No se lee bien');
  await expect(getItemRow(page, 'Predial')).toContainText('Es otro documento');
});

test('a double tap does not approve the next item unseen', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  for (const label of ['INE', 'Predial']) {
    await uploadSamples(broker, getItemPath(credit, label), 'ine-frente.jpg');
  }
  await openApp(page, broker, getItemPath(credit, 'INE'));
  await waitForPage(page, 'INE, archivo 1, página 1');
  // Leaves the next item's page loading.
  await page.route(/\/pages\//, () => undefined);

  await page.getByRole('button', { name: 'Aprobar' }).click();

  await expect(page.getByRole('heading', { name: 'Predial' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Aprobar' })).toBeDisabled();
});

test('a file that arrives during a review is shown before it can be approved', async ({
  page,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  const itemPath = getItemPath(credit, 'INE');
  await uploadSamples(broker, itemPath, 'ine-frente.jpg');
  await openApp(page, broker, itemPath);
  await waitForPage(page, 'INE, archivo 1, página 1');
  await uploadSamples(broker, itemPath, 'ine-reverso.heic');

  await page.getByRole('button', { name: 'Aprobar' }).click();
  await page.getByRole('button', { name: 'Ver archivo nuevo' }).click();

  await waitForPage(page, 'INE, archivo 2, página 1');
  await expect(page.getByRole('button', { name: 'Aprobar los 2' })).toBeEnabled();
});

test('a protected PDF is uploaded once its password is typed', async ({
  page,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}`);

  await pickFiles(page, 'Estados de cuenta', await getSamplePath('estado-protegido.pdf'));
  await page.getByRole('button', { name: 'Escribir contraseña' }).click();
  await page.getByLabel('Contraseña del PDF').fill(PDF_PASSWORD);
  await page.getByRole('button', { name: 'Abrir y subir' }).click();

  await expect(getItemRow(page, 'Estados de cuenta')).toContainText('Por revisar');
});

test('an upload that lost its connection succeeds on retry', async ({
  page,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}`);
  const restoreRequests = await abortRequests(page, /\/file$/);
  await pickFiles(page, 'INE', await getSamplePath('ine-frente.jpg'));
  await expect(page.getByText('Sin subir: ine-frente.jpg')).toBeVisible();

  await restoreRequests();
  await page.getByRole('button', { name: 'Reintentar' }).click();

  await expect(getItemRow(page, 'INE')).toContainText('1 archivo');
});

test('a misfiled file moves to another item', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  await uploadSamples(broker, getItemPath(credit, 'INE'), 'estado-de-cuenta.pdf');
  await openApp(page, broker, `/credits/${credit.id}`);
  await getItemRow(page, 'INE').click();

  await page.getByRole('button', { name: 'Opciones del documento' }).click();
  await page.getByRole('button', { name: 'Mover este archivo' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Estados de cuenta' }).click();
  await expect(page.getByText('Sin archivos')).toBeVisible();
  await page.getByRole('button', { name: 'Regresar' }).click();

  await expect(getItemRow(page, 'Estados de cuenta')).toContainText('Por revisar');
});

test('a rotated file is shown rotated', async ({ page, agency: { broker } }) => {
  const itemPath = getItemPath(await createCredit(broker), 'INE');
  await uploadSamples(broker, itemPath, 'ine-frente.jpg');
  await openApp(page, broker, itemPath);
  await waitForPage(page, 'INE, archivo 1, página 1');
  const isPortrait = () =>
    page
      .getByRole('img', { name: 'INE, archivo 1, página 1' })
      .evaluate((image: HTMLImageElement) => image.naturalHeight > image.naturalWidth);
  expect(await isPortrait()).toBe(false);

  await page.getByRole('button', { name: 'Opciones del documento' }).click();
  await page.getByRole('button', { name: 'Girar a la derecha' }).click();

  await expect.poll(isPortrait).toBe(true);
});

test('a double tap zooms the page, and the next page starts at its normal size', async ({
  page,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  const itemPath = getItemPath(credit, 'Escritura');
  await uploadSamples(broker, itemPath, 'estado-de-cuenta.pdf');
  await openApp(page, broker, itemPath);
  await waitForPage(page, 'página 1');
  const image = page.getByRole('img', { name: /Escritura/ });
  const getImageWidth = async () => (await image.boundingBox())!.width;
  const normalWidth = await getImageWidth();

  await image.dblclick();
  await expect.poll(getImageWidth).toBeCloseTo(normalWidth * 2.5, 0);
  await page.getByRole('button', { name: 'Página siguiente' }).click();

  await expect(page.getByRole('img', { name: 'página 2' })).toBeInViewport({ ratio: 0.99 });
});

test('the viewer shares the stored file unchanged', async ({ page, agency: { broker } }) => {
  const itemPath = getItemPath(await createCredit(broker), 'INE');
  await uploadSamples(broker, itemPath, 'ine-reverso.heic');
  await openApp(page, broker, itemPath);

  await page.getByRole('button', { name: 'Compartir archivo' }).click();

  expect(await waitForSharedFile(page)).toEqual({
    name: 'INE Ángela Núñez Ríos.heic',
    mimeType: 'image/heic',
    content: await readFile(await getSamplePath('ine-reverso.heic')),
  });
});

test('adding a co-borrower adds their personal items', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}`);

  await page.getByRole('button', { name: 'Agregar coacreditado' }).click();
  await page.getByLabel('Nombre completo').fill('Luis Ortega Salas');
  await page.getByRole('button', { name: 'Guardar coacreditado' }).click();

  await expect(page.getByRole('heading', { name: 'Del coacreditado' })).toBeVisible();
  await expect(getItemRow(page, 'INE')).toHaveCount(2);
});

for (const { button, extension, expectedText } of [
  { button: 'Compartir PDF', extension: 'pdf', expectedText: '/Count 7' },
  { button: 'Compartir originales en ZIP', extension: 'zip', expectedText: '01 INE (2 de 2).heic' },
]) {
  test(`the package says what is missing and is shared as ${extension}`, async ({
    page,
    agency: { broker },
  }) => {
    const credit = await createCredit(broker);
    await approveSamples(broker, getItemPath(credit, 'INE'), 'ine-frente.jpg', 'ine-reverso.heic');
    await approveSamples(broker, getItemPath(credit, 'Estados de cuenta'), 'estado-de-cuenta.pdf');
    await openApp(page, broker, `/credits/${credit.id}`);

    await page.getByRole('button', { name: 'Expediente para el banco' }).click();
    await expect(page.getByText('Faltan 12 documentos por aprobar')).toBeVisible();
    await page.getByRole('button', { name: button }).click();

    const { name, content } = await waitForSharedFile(page);
    expect(name).toBe(`Expediente Ángela Núñez Ríos.${extension}`);
    expect(content.includes(expectedText)).toBe(true);
  });
}
