import { expect, test } from './support';
import { signIn } from './support/auth';
import { getItemRow, waitForPage } from './support/documents';
import { returnToForeground } from './support/interactions';
import {
  chooseFiles,
  createPdf,
  createPhoto,
  getPortalItem,
  takeSharedLink,
  uploadFiles,
} from './support/portal';

test('a broker gets a client’s INE, from sign-in to approval', async ({
  page,
  browser,
  agency,
}) => {
  const clientPage = await browser.newPage();

  await test.step('the broker registers the client and the credit', async () => {
    await page.goto('/');
    await signIn(page, agency.broker);
    await page.getByRole('tab', { name: 'Clientes' }).click();
    await page.getByRole('button', { name: 'Crear cliente' }).click();
    await page.getByLabel('Nombre completo').fill('Ángela Núñez Ríos');
    await page.getByLabel('Teléfono', { exact: true }).fill('55 5550 0142');
    await page.getByRole('button', { name: 'Guardar y crear solicitud' }).click();
    await page.getByLabel('Banco', { exact: true }).selectOption({ label: 'Banorte' });
    await page.getByLabel('Valor del inmueble').pressSequentially('3000000');
    await page.getByLabel('Monto solicitado').pressSequentially('2600000');
    await page.getByRole('button', { name: 'Guardar solicitud' }).click();
  });

  await test.step('the client opens the link and photographs the INE', async () => {
    await page.getByRole('button', { name: 'Enviar liga al cliente' }).click();
    await clientPage.goto(await takeSharedLink(page));
    await clientPage.getByRole('button', { name: 'Subir INE' }).click();
    await clientPage.getByRole('button', { name: 'Acepto el aviso' }).click();
    await chooseFiles(clientPage, [createPhoto()], 'Tomar foto');
    await expect(getPortalItem(clientPage, 'INE')).toContainText('En revisión');
  });

  await test.step('the broker rejects it', async () => {
    await returnToForeground(page);
    await getItemRow(page, 'INE').filter({ hasText: 'Por revisar' }).click();
    await waitForPage(page, 'INE, archivo 1, página 1');
    await page.getByRole('button', { name: 'Rechazar', exact: true }).click();
    await page.getByRole('radio', { name: 'Falta el reverso' }).click();
    await page.getByRole('button', { name: 'Pedir lo que falta' }).click();
    await expect(getItemRow(page, 'INE')).toContainText('Rechazado');
  });

  await test.step('the client reads the reason and uploads again', async () => {
    await returnToForeground(clientPage);
    await expect(getPortalItem(clientPage, 'INE')).toContainText('Falta el reverso');
    await uploadFiles(clientPage, 'INE', [createPdf()]);
    await expect(getPortalItem(clientPage, 'INE')).toContainText('En revisión');
  });

  await test.step('the broker approves it, and the client sees so', async () => {
    await returnToForeground(page);
    await getItemRow(page, 'INE').filter({ hasText: 'Por revisar' }).click();
    await page.getByRole('button', { name: 'Aprobar los 2' }).click();
    await expect(getItemRow(page, 'INE')).toContainText('Aprobado');
    await returnToForeground(clientPage);
    await expect(getPortalItem(clientPage, 'INE')).toContainText('Aprobado');
  });

  await clientPage.close();
});
