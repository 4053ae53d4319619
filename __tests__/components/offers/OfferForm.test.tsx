import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCredit } from '@/__tests__/support/fixtures/credits';
import { buildOffer } from '@/__tests__/support/fixtures/offers';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { OfferForm } from '@/components/offers/OfferForm';
import type { OfferResponse } from '@/lib/api/generated';

const SAVE_ROUTE = 'PUT /credits/:creditId/offers/:bankId';
const DELETE_ROUTE = 'DELETE /credits/:creditId/offers/:bankId';
const CREDIT = buildCredit();
const CREDIT_BANK = {
  id: CREDIT.bankId,
  name: 'Banorte',
  commissionRatePct: null,
  active: true,
  canDelete: false,
};

function renderForm(savedOffer?: OfferResponse) {
  return renderScreen(
    <OfferForm credit={CREDIT} savedOffer={savedOffer} availableBanks={[CREDIT_BANK]} />,
    { routes: { [SAVE_ROUTE]: () => undefined, [DELETE_ROUTE]: () => undefined } },
  );
}

const waitForClose = () => waitFor(() => expect(screen).toHavePathname('/'));

it("records the credit's own bank as sent by default", async () => {
  const { server } = renderForm();

  await pressButton('Guardar oferta');

  await waitForClose();
  const [request] = server.getRequests(SAVE_ROUTE);
  expect([request?.params.bankId, request?.body]).toEqual([CREDIT.bankId, { status: 'sent' }]);
});

it('requires the rate of an authorized offer', async () => {
  renderForm();

  await userEvent.press(screen.getByRole('radio', { name: 'Autorizada' }));
  await pressButton('Guardar oferta');

  expect(await screen.findByText('Escribe el porcentaje.')).toBeOnTheScreen();
});

it('keeps the other terms when one is edited', async () => {
  const { server } = renderForm(buildOffer({ expiresOn: '2027-06-30' }));

  await fillField('Tasa anual', '9.95');
  await pressButton('Guardar oferta');

  await waitForClose();
  expect(server.getRequests(SAVE_ROUTE)[0]?.body).toEqual({
    status: 'authorized',
    authorizedCents: 477_000_000,
    annualRatePct: '9.95',
    catPct: '12.4',
    expiresOn: '2027-06-30',
  });
});

it('deletes an offer after a confirmation', async () => {
  const { server } = renderForm(buildOffer());

  await pressButton('Eliminar oferta');
  await pressButton('Eliminar');

  await waitForClose();
  expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1);
});
