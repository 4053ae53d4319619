import { screen, userEvent } from '@testing-library/react-native';

import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { SimulatorScreen } from '@/components/simulator/SimulatorScreen';

async function fillSimulation() {
  await fillField('Valor del inmueble', '2000000');
  await userEvent.press(screen.getByRole('radio', { name: '20% de enganche' }));
  await fillField('Tasa anual', '12');
}

it('shows the payment and the interest while offline', async () => {
  renderScreen(<SimulatorScreen />, { isOffline: true });

  await fillSimulation();

  expect(screen.getByText('$17,617.38')).toBeOnTheScreen();
  expect(screen.getByText('$2,628,171.20')).toBeOnTheScreen();
});

it('shares the result through WhatsApp as an estimate', async () => {
  const { device } = renderScreen(<SimulatorScreen />);
  await fillSimulation();

  await pressButton('Enviar por WhatsApp');

  const url = decodeURIComponent(device.linking.openUrl.mock.calls[0]?.[0] ?? '');
  expect(url).toMatch(/^https:\/\/wa\.me\/\?text=.*\$17,617\.38.*Estimado antes de seguros/s);
});

it('starts a credit with the simulated amounts', async () => {
  renderScreen(<SimulatorScreen />);
  await fillSimulation();

  await pressButton('Crear solicitud');

  expect(screen).toHavePathname('/sheets/credit-form');
  expect(screen).toHaveSearchParams(
    expect.objectContaining({
      propertyValueCents: '200000000',
      requestedCents: '160000000',
      termYears: '20',
    }),
  );
});

it('marks the missing fields instead of sharing', async () => {
  const { device } = renderScreen(<SimulatorScreen />);

  await pressButton('Enviar por WhatsApp');

  expect(await screen.findByText('Escribe el monto.')).toBeOnTheScreen();
  expect(device.linking.openUrl).not.toHaveBeenCalled();
});
