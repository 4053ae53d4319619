import { test as baseTest, expect } from '@playwright/test';

import { PREVIEW_URL } from '../../dev/testEnvironment';
import { createAgency, type TestAgency } from './users';

export * from './helpers';

/** Gives each test an agency of its own, and fails it on an uncaught error in its page. */
export const test = baseTest.extend<{ agency: TestAgency }>({
  agency: async ({}, use) => use(await createAgency()),
  context: async ({ context }, use) => {
    // Without Metro's sockets, a changed file neither reloads a test nor draws a badge over it.
    await context.routeWebSocket(
      (url) => url.port === new URL(PREVIEW_URL).port,
      () => {},
    );
    await use(context);
  },
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});
