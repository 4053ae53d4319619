import { screen } from 'expo-router/testing-library';

import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { QuickActionsButton } from '@/components/navigation/QuickActionsButton';

async function chooseAction(name: string, { isOffline = false } = {}) {
  renderScreen(<QuickActionsButton />, { isOffline });
  await pressButton('Acciones rápidas');
  await pressButton(name);
}

it('opens the form of the chosen action', async () => {
  await chooseAction('Nuevo cliente');
  expect(screen).toHavePathname('/sheets/client-form');
});

it('explains that creating needs a connection', async () => {
  await chooseAction('Nuevo cliente', { isOffline: true });
  expect(await screen.findByText('Necesitas conexión para hacer esto.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/screen');
});

it('opens the simulator while offline', async () => {
  await chooseAction('Simulador', { isOffline: true });
  expect(screen).toHavePathname('/simulator');
});
