import { logInUser, test as baseTest, type TestUser } from '../../../e2e/support';
import testLogins from '../../testLogins.json';
import { relayThemeChanges } from './theme';

export * from '../../../e2e/support/helpers';
export { captureScreen } from './captureScreen';

/** Adds the sample agency's users. Tests that change data use the empty `agency` instead. */
export const test = baseTest.extend<object, { sampleAdmin: TestUser; sampleBroker: TestUser }>({
  context: async ({ context }, use) => {
    await relayThemeChanges(context);
    await use(context);
  },
  sampleAdmin: [
    async ({}, use) => use(await logInUser(testLogins.admin, testLogins.password)),
    { scope: 'worker' },
  ],
  sampleBroker: [
    async ({}, use) => use(await logInUser(testLogins.broker, testLogins.password)),
    { scope: 'worker' },
  ],
});
