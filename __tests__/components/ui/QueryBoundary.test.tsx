import { screen } from 'expo-router/testing-library';

import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';
import { Text } from '@/components/ui/Text';
import { ApiError, ConnectionError } from '@/lib/api/errors';

function renderBoundary(state: Partial<QueryState<string>>, { isOffline = false } = {}) {
  const query = { data: undefined, error: null, isFetching: false, refetch: jest.fn(), ...state };
  renderScreen(<QueryBoundary query={query}>{(name) => <Text>{name}</Text>}</QueryBoundary>, {
    isOffline,
  });
  return query;
}

it('shows a skeleton during the first load', () => {
  renderBoundary({ isFetching: true });
  expect(screen.getByRole('progressbar', { name: 'Cargando' })).toBeOnTheScreen();
});

it('refetches from the error state', async () => {
  const query = renderBoundary({ error: new ApiError(500, null) });
  await pressButton('Reintentar');
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

it('keeps cached data on screen after a connection failure', () => {
  renderBoundary({ data: 'Ángela', error: new ConnectionError(false) });
  expect(screen.getByText('Ángela')).toBeOnTheScreen();
});

it('replaces cached data when the server refuses the record', () => {
  const error = new ApiError(404, { code: 'not_found', message: 'No encontramos al cliente.' });
  renderBoundary({ data: 'Ángela', error });
  expect(screen.getByText('No encontramos al cliente.')).toBeOnTheScreen();
  expect(screen.queryByText('Ángela')).toBeNull();
});

it('offers no retry for a refusal', () => {
  renderBoundary({ error: new ApiError(404, null) });
  expect(screen.getByText('No se pudo cargar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reintentar' })).toBeNull();
});

it('explains that nothing is cached when offline', () => {
  renderBoundary({ error: new ConnectionError(false) }, { isOffline: true });
  expect(screen.getByText('Esto aún no está en tu teléfono')).toBeOnTheScreen();
});
