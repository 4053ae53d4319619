import { createCredit, expect, openApp, test } from './support';
import { saveAuthorizedOffer } from './support/commissions';

test('choosing the cheaper of two offers changes the bank and goes into the history', async ({
  page,
  agency,
}) => {
  const amounts = { requestedCents: 477_000_000, propertyValueCents: 530_000_000 };
  const credit = await createCredit(agency.broker, amounts);
  const terms = { authorizedCents: 477_000_000, annualRatePct: '11' };
  await saveAuthorizedOffer(agency.broker, credit.id, 'Banorte', terms);
  await openApp(page, agency.broker, `/credits/${credit.id}?section=history`);

  await page.getByRole('button', { name: /^Ofertas de bancos/ }).click();
  await page.getByRole('button', { name: 'Agregar oferta' }).click();
  await page.getByLabel('Banco', { exact: true }).selectOption({ label: 'HSBC' });
  await page.getByRole('radio', { name: 'Autorizada' }).click();
  await page.getByRole('textbox', { name: 'Tasa anual' }).fill('10.10');
  await page.getByRole('button', { name: 'Guardar oferta' }).click();
  await expect(page.getByLabel('Mensualidad: $46,348.01, lo más bajo')).toBeVisible();
  await page.getByRole('button', { name: 'Elegir HSBC' }).click();
  await page.getByRole('button', { name: 'Elegir oferta' }).click();
  await page.getByRole('button', { name: 'Regresar' }).click();

  await expect(page.getByText('HSBC · Adquisición')).toBeVisible();
  await expect(page.getByText('HSBC: oferta elegida')).toBeVisible();
});
