import { screen, waitFor } from 'expo-router/testing-library';

import { BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { createErrorResponse, type Routes } from '@/__tests__/support/inMemoryServer';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen';

const PASSWORD = 'una frase larga';

async function renderCodeStep(routes: Routes = {}) {
  const rendered = renderScreen(<ResetPasswordScreen />, {
    user: null,
    params: { email: BROKER.email },
    routes: {
      'POST /auth/reset': () => undefined,
      'POST /auth/reset/verify': () => undefined,
      'POST /auth/reset/confirm': () => undefined,
      'POST /auth/login': () => ({ token: 'new-token', user: BROKER }),
      ...routes,
    },
  });
  await pressButton('Enviar código');
  return rendered;
}

async function submitCode(code = '12345678') {
  await fillField('Código de 8 dígitos', code);
  await pressButton('Continuar');
}

async function submitPassword() {
  await fillField('Contraseña nueva', PASSWORD);
  await pressButton('Guardar y entrar');
}

it('accepts a code pasted with spaces', async () => {
  const { server } = await renderCodeStep();
  await submitCode(' 1234 5678 ');
  await submitPassword();
  await waitFor(() =>
    expect(server.getRequests('POST /auth/reset/confirm')[0]?.body).toEqual({
      email: BROKER.email,
      code: '12345678',
      password: PASSWORD,
    }),
  );
});

it('spends no attempt on an incomplete code', async () => {
  const { server } = await renderCodeStep();
  await submitCode('1234');
  await screen.findByText('Escribe los 8 dígitos del código.');
  expect(server.getRequests('POST /auth/reset/verify')).toEqual([]);
});

it('requests another code for the same address', async () => {
  const { server } = await renderCodeStep();
  await pressButton('Enviar otro código');
  await screen.findByText(/Enviamos otro código/);
  expect(server.getRequests('POST /auth/reset')[1]?.body).toEqual({ email: BROKER.email });
});

it('leaves the flow when the password is saved but signing in fails', async () => {
  await renderCodeStep({
    'POST /auth/login': () => createErrorResponse(503, { message: 'Intenta más tarde.' }),
  });
  await submitCode();
  await submitPassword();
  await screen.findByText('Guardamos tu contraseña. Intenta más tarde.');
  expect(screen).toHavePathname('/');
});

it('goes to the code step without a new code when the user already has one', async () => {
  const { server } = renderScreen(<ResetPasswordScreen />, {
    user: null,
    params: { email: BROKER.email },
  });
  await pressButton('Ya tengo un código');
  expect(screen.getByLabelText('Código de 8 dígitos')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/reset')).toEqual([]);
});
