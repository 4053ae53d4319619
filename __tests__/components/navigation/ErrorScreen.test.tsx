import { Slot } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { ErrorBoundary } from '@/app/_layout';

/** The boundary replaces the root layout, so it renders here without any of the app's providers. */
function renderFailingScreen() {
  const getContent = jest.fn((): string => {
    throw new Error('Failed to render');
  });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderRouter({
    _layout: { default: () => <Slot />, ErrorBoundary },
    index: () => <Text>{getContent()}</Text>,
  });
  return getContent;
}

it('replaces a screen that throws while rendering', async () => {
  renderFailingScreen();

  expect(await screen.findByText('Algo salió mal')).toBeOnTheScreen();
});

it('renders the screen again on retry', async () => {
  renderFailingScreen().mockReturnValue('Hoy');

  await pressButton('Reintentar');

  expect(await screen.findByText('Hoy')).toBeOnTheScreen();
});
