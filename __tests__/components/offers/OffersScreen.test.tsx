import { screen } from '@testing-library/react-native';

import { buildCredit, buildSignedCredit } from '@/__tests__/support/fixtures/credits';
import { buildOffer } from '@/__tests__/support/fixtures/offers';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { OffersScreen } from '@/components/offers/OffersScreen';
import type { OfferResponse } from '@/lib/api/generated';

const CHOOSE_ROUTE = 'POST /credits/:creditId/offers/:bankId/choose';

function renderOffers(offers: OfferResponse[], credit = buildCredit()) {
  return renderScreen(<OffersScreen />, {
    now: '2027-01-21T16:00:00Z',
    params: { creditId: credit.id },
    routes: {
      'GET /credits/:creditId': () => credit,
      'GET /credits/:creditId/offers': () => offers,
      [CHOOSE_ROUTE]: () => undefined,
    },
  });
}

it("estimates the payment over the credit's term", async () => {
  renderOffers([buildOffer()]);

  expect(await screen.findByLabelText('Mensualidad: $46,348.01')).toBeOnTheScreen();
});

it('chooses an offer after a confirmation', async () => {
  const offer = buildOffer();
  const { server } = renderOffers([offer]);

  await pressButton('Elegir HSBC');
  await pressButton('Elegir oferta');

  expect(await screen.findByText('Elegiste la oferta de HSBC')).toBeOnTheScreen();
  expect(server.getRequests(CHOOSE_ROUTE)[0]?.params.bankId).toBe(offer.bankId);
});

it('does not offer to choose an expired authorization', async () => {
  renderOffers([buildOffer({ expiresOn: '2027-01-20' })]);

  expect(await screen.findByLabelText('Venció: 20 ene 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Elegir HSBC' })).not.toBeOnTheScreen();
});

it('ranks only the offers that have not expired', async () => {
  renderOffers([
    buildOffer({ annualRatePct: '9', authorizedCents: 100_000_000, expiresOn: '2027-01-20' }),
    buildOffer(),
    buildOffer({ annualRatePct: '11' }),
  ]);

  expect(await screen.findByLabelText('Mensualidad: $46,348.01, lo más bajo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tasa anual: 9%')).toBeOnTheScreen();
});

it('is read-only once the credit is signed', async () => {
  renderOffers([buildOffer()], buildSignedCredit());

  await screen.findByText('Comparación');

  expect(screen.queryByRole('button', { name: /HSBC|Agregar/ })).not.toBeOnTheScreen();
});

it('explains an empty list', async () => {
  renderOffers([]);

  expect(await screen.findByText('Aún no hay ofertas')).toBeOnTheScreen();
});
