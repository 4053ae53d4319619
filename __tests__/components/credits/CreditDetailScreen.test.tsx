import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCredit, buildSignedCredit } from '@/__tests__/support/fixtures/credits';
import { buildPage } from '@/__tests__/support/fixtures/pages';
import { ADMIN } from '@/__tests__/support/fixtures/sessionUsers';
import { createErrorResponse } from '@/__tests__/support/inMemoryServer';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { CreditDetailScreen } from '@/components/credits/CreditDetailScreen';

function renderCredit(credit = buildCredit(), options = {}) {
  return renderScreen(<CreditDetailScreen />, {
    params: { creditId: credit.id, section: 'history' },
    routes: {
      'GET /credits/:creditId': () => credit,
      'GET /credits/:creditId/history': () => buildPage([]),
    },
    ...options,
  });
}

it('names the next stage', async () => {
  renderCredit();

  expect(await screen.findByText('Sigue: Enviado al banco')).toBeOnTheScreen();
});

it('leads with the signed amount of a signed credit', async () => {
  renderCredit(buildSignedCredit());

  expect(await screen.findByText('$2,500,000')).toBeOnTheScreen();
});

it('offers no stage change on a signed credit', async () => {
  renderCredit(buildSignedCredit());

  await screen.findByText('Monto firmado');

  expect(screen.queryByText('Cambiar etapa')).toBeNull();
});

it('refuses a stage change offline, with a message', async () => {
  renderCredit(buildCredit(), { isOffline: true });

  await pressButton('Cambiar etapa');

  expect(await screen.findByText('Necesitas conexión para hacer esto.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/screen');
});

it('lets an admin correct a signing', async () => {
  renderCredit(buildSignedCredit(), { user: ADMIN });
  await pressButton('Más opciones');

  await pressButton(/Corregir firma/);

  await waitFor(() => expect(screen).toHavePathname('/sheets/signing-correction'));
});

it('offers a broker neither a correction nor a revert', async () => {
  renderCredit(buildSignedCredit());

  await pressButton('Más opciones');

  expect(screen.queryByText(/Corregir firma|Deshacer último cambio/)).toBeNull();
});

it('hides the cached name of a credit that the user can no longer see', async () => {
  const { server, queryClient } = renderCredit();
  await screen.findByText('Ángela Núñez Ríos');
  server.setRoutes({
    'GET /credits/:creditId': () => createErrorResponse(404, { message: 'No existe.' }),
  });

  await act(() => queryClient.invalidateQueries());
  await screen.findByText('No existe.');

  expect(screen.queryByText('Ángela Núñez Ríos')).toBeNull();
});
