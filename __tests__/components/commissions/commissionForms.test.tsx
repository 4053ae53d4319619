import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { buildCommission } from '@/__tests__/support/fixtures/commissions';
import { buildSignedCredit } from '@/__tests__/support/fixtures/credits';
import { ADMIN } from '@/__tests__/support/fixtures/sessionUsers';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { CollectionFormSheet } from '@/components/commissions/CollectionFormSheet';
import { RateFormSheet } from '@/components/commissions/RateFormSheet';

const COLLECTION_ROUTE = 'PUT /credits/:creditId/commission-collection';

function renderForm(form: ReactElement, commission = buildCommission()) {
  const credit = buildSignedCredit({ commission, signedAt: '2027-01-08' });
  return renderScreen(form, {
    user: ADMIN,
    now: '2027-01-22T01:30:00Z',
    params: { creditId: credit.id },
    routes: { 'GET /credits/:creditId': () => credit, [COLLECTION_ROUTE]: () => commission },
  });
}

describe('RateFormSheet', () => {
  it("proposes the bank's current rate for a pending commission", async () => {
    renderForm(<RateFormSheet />, buildCommission({ grossCents: null, bankRatePct: '1.150' }));

    expect(await screen.findByText('$23,000')).toBeOnTheScreen();
  });

  it('refuses a rate above 5%', async () => {
    renderForm(<RateFormSheet />);

    await fillField('Tasa que paga el banco', '5.5');
    await pressButton('Guardar tasa');

    expect(await screen.findByText('Debe estar entre 0% y 5%.')).toBeOnTheScreen();
  });
});

describe('CollectionFormSheet', () => {
  it("saves today's date in Mexico City by default", async () => {
    const { server } = renderForm(<CollectionFormSheet />);

    await pressButton('Guardar cobro');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(server.getRequests(COLLECTION_ROUTE)[0]?.body).toEqual({ collectedAt: '2027-01-21' });
  });

  it('refuses a date before the signing', async () => {
    renderForm(<CollectionFormSheet />);

    await pressButton(/^Fecha de cobro/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2027-01-07');
    await pressButton('Guardar cobro');

    expect(await screen.findByText(/antes de la firma, el 8 de enero/)).toBeOnTheScreen();
  });
});
