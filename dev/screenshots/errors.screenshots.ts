import { API_URL } from '../testEnvironment';
import { captureScreen, expect, openApp, test } from './support';

test('error screen', async ({ page, agency }) => {
  // A reply without the expected fields makes Hoy throw while it renders.
  await page.route(`${API_URL}/today?*`, (route) => route.fulfill({ json: {} }));
  await openApp(page, agency.broker);
  await expect(page.getByText('Algo salió mal')).toBeAttached();
  // A development bundle reports the error over the page; a release does not.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });

  await captureScreen(page, 'error');
});
