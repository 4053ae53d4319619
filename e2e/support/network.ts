/** Forces the loading, error and offline states. A `pathPattern` is matched against the URL path. */
import type { Page, Route } from '@playwright/test';

import { API_URL } from '../../dev/testEnvironment';

type RestoreRequests = () => Promise<void>;

async function interceptRequests(
  page: Page,
  pathPattern: RegExp,
  handleRoute: (route: Route) => Promise<void>,
): Promise<RestoreRequests> {
  const matchUrl = (url: URL) => url.origin === API_URL && pathPattern.test(url.pathname);
  await page.route(matchUrl, handleRoute);
  return () => page.unroute(matchUrl, handleRoute);
}

/** Keeps matching requests pending until the returned function is called. */
export async function holdRequests(page: Page, pathPattern: RegExp): Promise<RestoreRequests> {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, pathPattern, async (route) => {
    await released;
    await route.fallback();
  });
  return async () => releaseRequests();
}

/** Answers matching requests with status 500 until the returned function is called. */
export function failRequests(page: Page, pathPattern: RegExp): Promise<RestoreRequests> {
  return interceptRequests(page, pathPattern, (route) => route.fulfill({ status: 500 }));
}

/** Makes the API unreachable while the device stays online. */
export function abortRequests(page: Page, pathPattern = /./): Promise<RestoreRequests> {
  return interceptRequests(page, pathPattern, (route) => route.abort('connectionrefused'));
}

/** Takes the loaded page off the network, or back on. The preview cannot reload while offline. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
}
