import { saveAuthorizedOffer } from '../../e2e/support/commissions';
import { captureScreen, createCredit, expect, openApp, test } from './support';

test('offers', async ({ page, sampleBroker }) => {
  const { items } = await sampleBroker.api.get('/credits?q=Paulina%20Cano');
  await openApp(page, sampleBroker, `/credits/${items[0].id}/offers`);
  await expect(page.getByText('Comparación')).toBeVisible();
  await captureScreen(page, 'offers', { height: 1100 });

  await page
    .getByRole('button', { name: /^Elegir / })
    .first()
    .click();
  await captureScreen(page, 'offers-choose');
  await page.getByRole('button', { name: 'Cancelar' }).click();

  await page.getByRole('button', { name: /Elegida$/ }).click();
  await expect(page.getByText('Monto autorizado')).toBeVisible();
  await captureScreen(page, 'offer-form-authorized');
});

test('offers of a new credit', async ({ page, agency }) => {
  const credit = await createCredit(agency.broker);
  await openApp(page, agency.broker, `/credits/${credit.id}/offers`);
  await expect(page.getByText('Aún no hay ofertas')).toBeVisible();
  await captureScreen(page, 'offers-empty');

  await page.getByRole('button', { name: 'Agregar oferta' }).click();
  await expect(page.getByText('Estado de la solicitud')).toBeVisible();
  await captureScreen(page, 'offer-form');
});

test('offers with unequal long amounts, one of them expired', async ({ page, agency }) => {
  const cents = 12_345_678_950;
  const credit = await createCredit(agency.broker, {
    requestedCents: cents,
    propertyValueCents: cents,
  });
  await saveAuthorizedOffer(agency.broker, credit.id, 'Scotiabank', {
    authorizedCents: cents,
    annualRatePct: '9.9',
  });
  await saveAuthorizedOffer(agency.broker, credit.id, 'HSBC', {
    authorizedCents: 250_000_000,
    annualRatePct: '10.5',
    expiresOn: '2024-05-31',
  });
  await openApp(page, agency.broker, `/credits/${credit.id}/offers`);
  await expect(page.getByText('Comparación')).toBeVisible();
  await captureScreen(page, 'offers-long-amounts');
});
