import { createCredit, expect, openApp, test, waitForDeviceEvent } from './support';
import { getItemRow } from './support/documents';
import {
  chooseFiles,
  createPdf,
  getPortalItem,
  INVALID_LINK_MESSAGE,
  takeSharedLink,
} from './support/portal';

test('acceptance check 6: a PDF uploaded through the link shows on the credit', async ({
  page,
  browser,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}`);
  await page.getByRole('button', { name: 'Enviar liga al cliente' }).click();

  const clientPage = await browser.newPage();
  await clientPage.goto(await takeSharedLink(page));
  await clientPage.getByRole('button', { name: 'Subir INE' }).click();
  await clientPage.getByRole('button', { name: 'Acepto el aviso' }).click();
  await chooseFiles(clientPage, [createPdf()]);
  await expect(getPortalItem(clientPage, 'INE')).toContainText('En revisión · 1 archivo');
  await clientPage.close();

  await page.reload();
  await expect(getItemRow(page, 'INE')).toContainText('Por revisar');
});

test('acceptance check 7: a new link invalidates the old one', async ({
  page,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  const { url: oldUrl } = await broker.api.post(`/credits/${credit.id}/portal-link`);
  await openApp(page, broker, `/credits/${credit.id}`);

  await page.getByRole('button', { name: 'Enviar liga al cliente' }).click();
  await page.getByRole('button', { name: 'Generar nueva liga' }).click();
  await page.getByRole('button', { name: 'Generar y enviar' }).click();
  const newUrl = await takeSharedLink(page);

  await page.goto(oldUrl);
  await expect(page.getByRole('heading', { name: INVALID_LINK_MESSAGE })).toBeVisible();
  await page.goto(newUrl);
  await expect(page.getByRole('heading', { name: 'Hola, Ángela' })).toBeVisible();
});

test('the WhatsApp reminder carries the same link after a restart', async ({
  page,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}`);
  await page.getByRole('button', { name: 'Enviar liga al cliente' }).click();
  const portalUrl = await takeSharedLink(page);

  await page.reload();
  await page.getByRole('button', { name: 'Recordar por WhatsApp' }).click();

  const { url } = await waitForDeviceEvent(page, 'openUrl');
  expect(new URL(url).searchParams.get('text')).toContain(portalUrl);
});

test('a link opened in the app needs no account', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  const { url } = await broker.api.post(`/credits/${credit.id}/portal-link`);

  await page.goto(new URL(url).pathname);

  expect(await waitForDeviceEvent(page, 'openInAppBrowser')).toMatchObject({ url });
});
