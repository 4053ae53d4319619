import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildClientListItem } from '@/__tests__/support/fixtures/clients';
import { buildPage } from '@/__tests__/support/fixtures/pages';
import { holdResponse } from '@/__tests__/support/inMemoryServer';
import { fillField } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import * as clientCardModule from '@/components/clients/ClientCard';
import { ClientsScreen } from '@/components/clients/ClientsScreen';

/** Three screens of the 80-point rows that the FlashList mock measures. */
const MAX_MOUNTED_ROW_COUNT = 34;

async function renderClients(clientCount: number) {
  const clients = Array.from({ length: clientCount }, (_, index) =>
    buildClientListItem({ fullName: `Cliente ${index}` }),
  );
  const { server } = renderScreen(<ClientsScreen />, {
    routes: {
      'GET /clients': () => buildPage(clients),
      'GET /banks': () => buildPage([]),
      'GET /users': () => buildPage([]),
    },
  });
  await screen.findByText('Cliente 0');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return server;
}

afterEach(() => jest.restoreAllMocks());

it('paints a visited screen from the cache before the server replies', async () => {
  const server = await renderClients(1);
  act(() => router.back());
  expect(screen.queryByText('Cliente 0')).toBeNull();
  server.setRoutes({ 'GET /clients': holdResponse });

  await act(async () => router.push('/screen' as never));

  expect(screen.getByText('Cliente 0')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('mounts only the rows near the viewport with 5,000 loaded', async () => {
  await renderClients(5000);

  expect(screen.getAllByText(/^Cliente \d+$/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('renders no row again while the user types', async () => {
  const renderCard = jest.spyOn(clientCardModule, 'ClientCard');
  await renderClients(10);
  expect(renderCard).toHaveBeenCalled();
  renderCard.mockClear();

  for (const text of ['n', 'nu', 'nun']) await fillField('Buscar clientes', text);

  expect(renderCard).not.toHaveBeenCalled();
});
