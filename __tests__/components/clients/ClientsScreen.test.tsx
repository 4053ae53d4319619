import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBank, buildMember } from '@/__tests__/support/fixtures/agency';
import { buildClientListItem } from '@/__tests__/support/fixtures/clients';
import { buildPage } from '@/__tests__/support/fixtures/pages';
import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ClientsScreen } from '@/components/clients/ClientsScreen';

const BANK = buildBank();

function renderClients(clients = [buildClientListItem()], options = {}) {
  const { server } = renderScreen(<ClientsScreen />, {
    routes: {
      'GET /clients': () => buildPage(clients),
      'GET /banks': () => buildPage([BANK]),
      'GET /users': () => buildPage([buildMember(ADMIN), buildMember(BROKER)]),
    },
    ...options,
  });
  const listQueries = () => server.getRequests('GET /clients').map(({ query }) => query);
  return { server, listQueries };
}

it('shows the amount of a credit in full', async () => {
  renderClients();

  expect(await screen.findByText('$2,600,000')).toBeOnTheScreen();
});

it('counts the credits of a client with several', async () => {
  renderClients([buildClientListItem({ creditCount: 2 })]);

  expect(await screen.findByText('Banorte · Adquisición · 2 solicitudes')).toBeOnTheScreen();
});

it('marks a client with no credit', async () => {
  renderClients([buildClientListItem({ creditCount: 0, credit: null })]);

  expect(await screen.findByText('Sin solicitud')).toBeOnTheScreen();
});

it('offers the import to an admin with no clients', async () => {
  renderClients([], { user: ADMIN });

  await pressButton('Importar desde Excel');

  expect(screen).toHavePathname('/import');
});

it('offers no import to a broker with no clients', async () => {
  renderClients([]);

  await screen.findByText('Aún no tienes clientes');

  expect(screen.queryByText('Importar desde Excel')).toBeNull();
});

it('sends one search per pause in typing', async () => {
  const { listQueries } = renderClients();
  await screen.findByText('Ángela Núñez Ríos');

  for (const text of ['n', 'nu', 'nun ']) await fillField('Buscar clientes', text);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(listQueries()).toEqual([{}, { q: 'nun' }]);
});

it('never shows the late reply of an earlier search', async () => {
  const { server } = renderClients([]);
  let sendLateReply = () => {};
  const lateReply = new Promise((resolve) => {
    sendLateReply = () => resolve(buildPage([buildClientListItem({ fullName: 'Ana Ruiz' })]));
  });
  server.setRoutes({
    'GET /clients': ({ query }) => (query.q === 'an' ? lateReply : buildPage([])),
  });
  await fillField('Buscar clientes', 'an');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await fillField('Buscar clientes', 'angela');
  await screen.findByText('Ningún cliente coincide con «angela».');

  sendLateReply();
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('Ana Ruiz')).toBeNull();
});

it('combines the stage and bank filters', async () => {
  const { listQueries } = renderClients();

  fireEvent.press(await screen.findByRole('radio', { name: 'Avalúo' }));
  await pressButton('Filtros');
  fireEvent.press(await screen.findByRole('radio', { name: 'Banorte' }));

  await waitFor(() => expect(listQueries().at(-1)).toEqual({ stage: 'avaluo', bank: BANK.id }));
});

it('filters by broker for an admin', async () => {
  const { listQueries } = renderClients([], { user: ADMIN });

  await pressButton('Filtros');
  fireEvent.press(await screen.findByRole('radio', { name: BROKER.name }));

  await waitFor(() => expect(listQueries().at(-1)).toEqual({ broker: BROKER.id }));
});

it('has no broker filter for a broker', async () => {
  renderClients();

  await pressButton('Filtros');
  await screen.findByRole('radio', { name: 'Banorte' });

  expect(screen.queryByText('Asesor')).toBeNull();
});

it('clears the filters that matched nothing', async () => {
  const { listQueries } = renderClients([], { params: { stage: 'avaluo', bank: BANK.id } });

  await pressButton('Quitar filtros');

  await waitFor(() => expect(listQueries().at(-1)).toEqual({}));
});

it('ignores an unknown stage in a link', async () => {
  const { listQueries } = renderClients([], { params: { stage: 'unknown' } });

  await waitFor(() => expect(listQueries()).toEqual([{}]));
});
