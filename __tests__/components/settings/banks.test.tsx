import { screen } from 'expo-router/testing-library';

import { buildBank } from '@/__tests__/support/fixtures/agency';
import { ADMIN } from '@/__tests__/support/fixtures/sessionUsers';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { BankSheet } from '@/components/settings/banks/BankSheet';

function renderSheet(bank = buildBank()) {
  return renderScreen(<BankSheet />, {
    user: ADMIN,
    params: { bankId: bank.id },
    routes: {
      'GET /banks': () => ({ items: [bank], nextCursor: null }),
      'PATCH /banks/:bankId': () => bank,
    },
  });
}

it('refuses a rate above 5', async () => {
  renderSheet();
  await fillField('Tasa de comisión', '5.01');
  await pressButton('Guardar banco');
  expect(await screen.findByRole('alert')).toHaveTextContent('Debe estar entre 0% y 5%.');
});

it.each([
  ['0', '0'],
  ['', null],
])('saves the rate text %p as %p', async (text, commissionRatePct) => {
  const { server } = renderSheet();
  await fillField('Tasa de comisión', text);
  await pressButton('Guardar banco');
  await screen.findByText('Banco guardado');
  expect(server.getRequests('PATCH /banks/:bankId')[0]?.body).toMatchObject({ commissionRatePct });
});

it('offers no deletion for a bank that has credits', async () => {
  renderSheet(buildBank({ canDelete: false }));
  await screen.findByText('Banco activo');
  expect(screen.queryByRole('button', { name: 'Eliminar banco' })).toBeNull();
});
