import { screen, waitFor } from 'expo-router/testing-library';

import { BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { createErrorResponse, type RouteHandler } from '@/__tests__/support/inMemoryServer';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { useSession } from '@/lib/session/useSession';

function renderSignIn(handleLogin: RouteHandler = () => ({ token: 'new-token', user: BROKER })) {
  return renderScreen(<SignInScreen />, {
    user: null,
    routes: { 'POST /auth/login': handleLogin },
  });
}

async function submitCredentials() {
  await fillField('Correo', ' Mariana@Example.com ');
  await fillField('Contraseña', ' con espacios ');
  await pressButton('Entrar');
}

it('normalizes the e-mail and sends the password as typed', async () => {
  const { server } = renderSignIn();
  await submitCredentials();
  await waitFor(() =>
    expect(server.getRequests('POST /auth/login')[0]?.body).toEqual({
      email: 'mariana@example.com',
      password: ' con espacios ',
    }),
  );
});

it('signs in on retry after the server was unreachable', async () => {
  const { server } = renderSignIn();
  server.setReachable(false);
  await submitCredentials();
  await screen.findByText(/No pudimos conectar/);

  server.setReachable(true);
  await pressButton('Reintentar');

  await waitFor(() => expect(useSession.getState().token).toBe('new-token'));
});

it.each([
  ['account_deactivated', 'Cuenta desactivada por tu agencia'],
  ['no_agency', 'Tu cuenta te la da tu agencia'],
])('replaces the form with an explanation for %s', async (code, title) => {
  renderSignIn(() => createErrorResponse(403, { code, message: title }));
  await submitCredentials();
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Contraseña')).toBeNull();
});
