/**
 * Switches the theme of a loaded page. Chromium drops a MediaQueryList's change event when a render
 * reads `matches` before the next frame, so the event is also dispatched explicitly.
 */
import type { BrowserContext, Page } from '@playwright/test';

export async function relayThemeChanges(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (media) => {
      const list = matchMedia(media);
      if (media.includes('prefers-color-scheme')) {
        window.addEventListener('themechange', () =>
          list.dispatchEvent(new MediaQueryListEvent('change', { media, matches: list.matches })),
        );
      }
      return list;
    };
  });
}

export async function switchTheme(page: Page, theme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  await page.evaluate(() => window.dispatchEvent(new Event('themechange')));
}
