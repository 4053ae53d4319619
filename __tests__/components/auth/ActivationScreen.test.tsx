import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createErrorResponse, type RouteHandler } from '@/__tests__/support/inMemoryServer';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ActivationScreen } from '@/components/auth/ActivationScreen';

const INVITATION = { name: 'Paola Ibarra', agencyName: 'Hipotecas del Valle' };

async function submitCode(handleVerification: RouteHandler = () => INVITATION) {
  renderScreen(<ActivationScreen />, {
    user: null,
    routes: { 'POST /auth/invitation/verify': handleVerification },
  });
  await fillField('Correo de la invitación', 'paola@example.com');
  await fillField('Código de 8 dígitos', '12345678');
  await pressButton('Continuar');
}

/** Uses the system button on Android, and the header's on iOS. */
async function goBack() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await pressButton('Regresar');
}

it('returns to the typed address and code from the password step', async () => {
  await submitCode();
  await screen.findByText('Hola, Paola');

  await goBack();

  expect(screen.getByLabelText('Correo de la invitación')).toHaveDisplayValue('paola@example.com');
  expect(screen.getByLabelText('Código de 8 dígitos')).toHaveDisplayValue('12345678');
});

it('explains that the address belongs to another agency', async () => {
  const message = 'Este correo ya pertenece a otra agencia.';
  await submitCode(() => createErrorResponse(409, { code: 'email_in_use', message }));
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});
