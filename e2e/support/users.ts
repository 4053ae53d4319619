import type { Page } from '@playwright/test';

import { PREVIEW_URL } from '../../dev/testEnvironment';
import { type Api, createApi } from './api';

const SESSION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

export interface TestUser {
  id: string;
  name: string;
  email: string;
  password: string;
  token: string;
  api: Api;
}

export interface TestAgency {
  id: string;
  admin: TestUser;
  broker: TestUser;
  otherBroker: TestUser;
}

/**
 * Creates an agency with the default banks and checklists and no clients. Its users are the first
 * `userCount` of admin, broker and otherBroker.
 */
export async function createAgency({
  seatLimit = 3,
  userCount = seatLimit,
}: { seatLimit?: number; userCount?: number } = {}): Promise<TestAgency> {
  const { id, users } = await createApi().post('/e2e/agencies', { seatLimit, userCount });
  const [admin, broker, otherBroker] = users.map((user: Omit<TestUser, 'api'>) => ({
    ...user,
    api: createApi(user.token),
  }));
  return { id, admin, broker, otherBroker };
}

/** Signs an existing account in through the API. */
export async function logInUser(email: string, password: string): Promise<TestUser> {
  const { token, user } = await createApi().post('/auth/login', { email, password });
  return { id: user.id, name: user.name, email, password, token, api: createApi(token) };
}

/** Opens the app at `path` with the session of `user` already stored, replacing any other. */
export async function openApp(page: Page, user: TestUser, path = '/'): Promise<void> {
  const session = {
    token: user.token,
    user: await user.api.get('/me'),
    expiresAt: new Date(Date.now() + SESSION_DURATION_MS).toISOString(),
  };
  // Storage belongs to an origin, so it is written from a blank page of the preview's.
  const blankUrl = `${PREVIEW_URL}/blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto(blankUrl);
  await page.evaluate((sessionJson) => {
    localStorage.clear();
    localStorage.setItem('zaguan.installed', 'true');
    localStorage.setItem('secure.session', sessionJson);
  }, JSON.stringify(session));
  await page.goto(path);
}
