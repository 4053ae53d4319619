import { screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '@/__tests__/support/fixtures/clients';
import { buildCreditSummary } from '@/__tests__/support/fixtures/credits';
import { buildPage } from '@/__tests__/support/fixtures/pages';
import { ADMIN } from '@/__tests__/support/fixtures/sessionUsers';
import { createErrorResponse } from '@/__tests__/support/inMemoryServer';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ClientDetailScreen } from '@/components/clients/ClientDetailScreen';

function renderClient(client = buildClient(), options = {}) {
  return renderScreen(<ClientDetailScreen />, {
    params: { clientId: client.id },
    routes: {
      'GET /clients/:clientId': () => client,
      'GET /clients/:clientId/meetings': () => buildPage([]),
      'DELETE /clients/:clientId': () => undefined,
      'POST /clients/:clientId/archive': () => undefined,
      'POST /clients/:clientId/restore': () => undefined,
    },
    ...options,
  });
}

it.each([
  ['Llamar', 'tel:+525555500142'],
  ['WhatsApp', 'https://wa.me/525555500142'],
  ['Correo', 'mailto:ana%3Fcc%3Dluis@example.com'],
])('opens %s in one tap', async (label, expectedUrl) => {
  const { device } = renderClient(buildClient({ email: 'ana?cc=luis@example.com' }));

  await pressButton(label);

  expect(device.linking.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('says so when no app can place the call', async () => {
  const { device } = renderClient();
  device.linking.openUrl.mockResolvedValue(false);

  await pressButton('Llamar');

  expect(await screen.findByText(/No hay una app/)).toBeOnTheScreen();
});

it('opens a credit from its card', async () => {
  const credit = buildCreditSummary();
  renderClient(buildClient({ credits: [credit] }));

  await pressButton(/Banorte/);

  expect(screen).toHavePathname(`/credits/${credit.id}`);
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { server } = renderClient();
  await pressButton('Más opciones');
  await pressButton(/Eliminar cliente/);

  await pressButton('Cancelar');

  expect(server.getRequests('DELETE /clients/:clientId')).toEqual([]);
});

it("shows the server's reason for refusing a deletion", async () => {
  const { server } = renderClient();
  server.setRoutes({
    'DELETE /clients/:clientId': () => createErrorResponse(409, { message: 'Ya firmó.' }),
  });
  await pressButton('Más opciones');
  await pressButton(/Eliminar cliente/);

  await pressButton('Eliminar');

  expect(await screen.findByText('Ya firmó.')).toBeOnTheScreen();
});

it.each([
  [{ canDelete: false }, /No se puede: tiene un crédito firmado/],
  [{ canArchive: false }, /No se puede: tiene una solicitud en proceso/],
])('disables and explains the action when %j', async (fields, name) => {
  renderClient(buildClient(fields));

  await pressButton('Más opciones');

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('undoes an archival from its toast', async () => {
  const { server } = renderClient();
  await pressButton('Más opciones');
  await pressButton(/Archivar cliente/);

  await pressButton('Deshacer');

  await waitFor(() =>
    expect(server.getRequests('POST /clients/:clientId/restore')).toHaveLength(1),
  );
});

it('lets an admin reassign the client', async () => {
  renderClient(buildClient(), { user: ADMIN });
  await pressButton('Más opciones');

  await pressButton(/Reasignar cliente/);

  await waitFor(() => expect(screen).toHavePathname('/sheets/reassign-client'));
});

it('offers no reassignment to a broker', async () => {
  renderClient();

  await pressButton('Más opciones');

  expect(screen.queryByText('Reasignar cliente')).toBeNull();
});
