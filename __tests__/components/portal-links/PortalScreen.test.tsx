import { API_URL } from '@/__tests__/support/inMemoryServer';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { PortalScreen } from '@/components/portal-links/PortalScreen';

const renderPortal = (token: string) =>
  renderScreen(<PortalScreen />, { user: null, params: { token } }).device.linking;

it('opens the page in the in-app browser without an account', () => {
  expect(renderPortal('abc').openInAppBrowser.mock.calls).toEqual([[`${API_URL}/portal/abc`]]);
});

it('opens the page again on request', async () => {
  const linking = renderPortal('abc');

  await pressButton('Abrir mis documentos');

  expect(linking.openInAppBrowser).toHaveBeenCalledTimes(2);
});

it('keeps the token inside the portal path', () => {
  expect(renderPortal('a/b?c').openInAppBrowser).toHaveBeenCalledWith(
    `${API_URL}/portal/a%2Fb%3Fc`,
  );
});
