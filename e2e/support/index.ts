import { test as baseTest, expect } from '@playwright/test';

import { createAgency, type TestAgency } from './users';

export { expect };
export { API_URL } from '../../dev/testEnvironment';
export * from './api';
export * from './device';
export * from './mail';
export * from './network';
export * from './python';
export * from './records';
export * from './users';

/** Gives each test an agency of its own, and fails it on an uncaught error in its page. */
export const test = baseTest.extend<{ agency: TestAgency }>({
  agency: async ({}, use) => use(await createAgency()),
  page: async ({ page }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});
