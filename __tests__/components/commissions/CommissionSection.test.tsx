import { screen } from '@testing-library/react-native';

import { buildCommission } from '@/__tests__/support/fixtures/commissions';
import { buildSignedCredit } from '@/__tests__/support/fixtures/credits';
import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { CommissionSection } from '@/components/commissions/CommissionSection';
import type { CommissionResponse } from '@/lib/api/generated';

const UNDO_ROUTE = 'DELETE /credits/:creditId/commission-collection';

function renderSection(
  fields: Partial<CommissionResponse>,
  { user = BROKER, isOffline = false } = {},
) {
  const credit = buildSignedCredit({ commission: buildCommission(fields) });
  return renderScreen(<CommissionSection credit={credit} />, {
    user,
    isOffline,
    routes: { [UNDO_ROUTE]: () => buildCommission(), 'GET /me': () => user },
  });
}

it.each(['$20,000', '1% de $2,000,000 firmados, antes de IVA.', '$12,000', '$8,000'])(
  'shows %s for a signed credit',
  (text) => {
    renderSection({});

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('labels the commission of an unsigned credit as an estimate', () => {
  renderSection({ isEstimate: true });

  expect(screen.getByText('Comisión estimada')).toBeOnTheScreen();
});

it('shows no amount while the rate is pending', () => {
  renderSection({ grossCents: null });

  expect(screen.getByText('Tasa pendiente')).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
});

it('prompts an admin to set a pending rate', async () => {
  renderSection({ grossCents: null }, { user: ADMIN });

  await pressButton('Fijar tasa');

  expect(screen).toHavePathname('/sheets/commission-rate');
});

it('offers a broker no action on a signed commission', () => {
  renderSection({ canEditSplit: false });

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('undoes a collection after a confirmation', async () => {
  const collected = { collectedAt: '2027-01-09', canEditSplit: false };
  const { server } = renderSection(collected, { user: ADMIN });

  await pressButton('Deshacer cobro');
  await pressButton('Deshacer cobro');

  expect(await screen.findByText('La comisión vuelve a estar por cobrar')).toBeOnTheScreen();
  expect(server.getRequests(UNDO_ROUTE)).toHaveLength(1);
});

it('does not open the split editor while offline', async () => {
  renderSection({}, { isOffline: true });

  await pressButton('Editar reparto');

  expect(screen).toHavePathname('/screen');
});
