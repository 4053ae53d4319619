import { screen } from '@testing-library/react-native';

import { API_URL } from '@/__tests__/support/inMemoryServer';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { PortalScreen } from '@/components/portal-links/PortalScreen';

async function renderPortal(token: string) {
  const { device } = renderScreen(<PortalScreen />, { user: null, params: { token } });
  await screen.findByText('Tu crédito hipotecario');
  return device.linking;
}

it('opens the page in the in-app browser without an account', async () => {
  const linking = await renderPortal('abc');

  expect(linking.openInAppBrowser.mock.calls).toEqual([[`${API_URL}/portal/abc`]]);
});

it('opens the page again on request', async () => {
  const linking = await renderPortal('abc');

  await pressButton('Abrir mis documentos');

  expect(linking.openInAppBrowser).toHaveBeenCalledTimes(2);
});

it('keeps the token inside the portal path', async () => {
  const linking = await renderPortal('a/b?c');

  expect(linking.openInAppBrowser).toHaveBeenCalledWith(`${API_URL}/portal/a%2Fb%3Fc`);
});
