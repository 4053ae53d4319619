import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { useSessionUserSync, useSignOut } from '@/lib/queries/session';
import { useSession } from '@/lib/session/useSession';

function SessionScreen() {
  const signOut = useSignOut();
  useSessionUserSync();
  return <Text onPress={() => signOut.mutate()}>sign out</Text>;
}

it('signs out on the phone when the server is unreachable', async () => {
  const { server } = renderScreen(<SessionScreen />, { routes: { 'GET /me': () => BROKER } });
  server.setReachable(false);

  await userEvent.press(screen.getByText('sign out'));

  await waitFor(() => expect(useSession.getState().token).toBeNull());
});

it('follows a role change made on the server', async () => {
  renderScreen(<SessionScreen />, {
    user: ADMIN,
    routes: { 'GET /me': () => ({ ...ADMIN, role: 'broker' }) },
  });

  await waitFor(() => expect(useSession.getState().user?.role).toBe('broker'));
});

it("erases a demoted admin's cached screens", async () => {
  const { queryClient } = renderScreen(<SessionScreen />, {
    user: ADMIN,
    routes: { 'GET /me': () => ({ ...ADMIN, role: 'broker' }) },
  });
  queryClient.setQueryData(['client'], { fullName: 'Ángela Núñez Ríos' });

  await waitFor(() => expect(queryClient.getQueryData(['client'])).toBeUndefined());
});
