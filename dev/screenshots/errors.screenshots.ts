import { captureScreen, expect, holdRequests, openApp, test } from './support';

const CACHE_STORAGE_KEY = 'zaguan.query-cache';

test('error screen', async ({ page, agency }) => {
  await openApp(page, agency.broker);
  await page.waitForFunction((key) => localStorage[key]?.includes('getToday'), CACHE_STORAGE_KEY);
  // Replies are validated and the stored cache is not, so emptying it makes Hoy throw on rendering.
  await page.addInitScript((key) => {
    const cache = JSON.parse(localStorage[key]);
    for (const query of cache.clientState.queries) query.state.data = {};
    localStorage[key] = JSON.stringify(cache);
  }, CACHE_STORAGE_KEY);
  await holdRequests(page, /./);
  await page.reload();
  await expect(page.getByText('No pudimos mostrar esta pantalla')).toBeAttached();
  // A development bundle reports the error over the page; a release does not.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });

  await captureScreen(page, 'error');
});
