import { useMutation, useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '@/__tests__/support/renderScreen';
import { client } from '@/lib/api/generated/client.gen';
import { READ_ONLY } from '@/lib/queries/meta';
import { HEALTH_PROBE_INTERVAL_MS } from '@/lib/queries/useAutomaticRefresh';
import { useIsOnline } from '@/lib/session/useIsOnline';

function FigureScreen() {
  const figure = useQuery({
    queryKey: ['figure'],
    queryFn: async () => (await client.get({ url: '/figure', throwOnError: true })).data,
  });
  const write = useMutation({ mutationFn: async () => {} });
  const read = useMutation({ mutationFn: async () => {}, meta: READ_ONLY });
  return (
    <>
      <Text>{String(figure.data)}</Text>
      <Text>{useIsOnline() ? 'online' : 'offline'}</Text>
      <Text onPress={() => write.mutate()}>write</Text>
      <Text onPress={() => read.mutate()}>read</Text>
    </>
  );
}

async function renderStaleFigure() {
  const result = renderScreen(<FigureScreen />, { routes: { 'GET /figure': () => 'stale' } });
  await screen.findByText('stale');
  result.server.setRoutes({ 'GET /figure': () => 'fresh' });
  return result;
}

it('refetches after any write', async () => {
  await renderStaleFigure();

  await userEvent.press(screen.getByText('write'));

  expect(await screen.findByText('fresh')).toBeOnTheScreen();
});

it('does not refetch after a read-only mutation', async () => {
  const { server } = await renderStaleFigure();

  await userEvent.press(screen.getByText('read'));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(server.getRequests('GET /figure')).toHaveLength(1);
});

it('refetches on returning to the foreground', async () => {
  const { device } = await renderStaleFigure();

  act(() => [false, true].forEach(device.emitForeground));

  expect(await screen.findByText('fresh')).toBeOnTheScreen();
});

it('refetches when the network returns', async () => {
  const { device } = await renderStaleFigure();

  act(() => device.emitConnected(false));
  act(() => device.emitConnected(true));

  expect(await screen.findByText('fresh')).toBeOnTheScreen();
});

it('recovers by itself from an unreachable server', async () => {
  const { server } = await renderStaleFigure();
  server.setReachable(false);
  await userEvent.press(screen.getByText('write'));
  await screen.findByText('offline');

  server.setReachable(true);
  await act(() => jest.advanceTimersByTimeAsync(HEALTH_PROBE_INTERVAL_MS));

  expect(await screen.findByText('fresh')).toBeOnTheScreen();
  expect(screen.getByText('online')).toBeOnTheScreen();
});
