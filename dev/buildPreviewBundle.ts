import { request } from '@playwright/test';

import { PREVIEW_URL } from './testEnvironment';

const BUNDLE_TIMEOUT_MS = 900_000;

/** Builds the preview's bundle before the first test, whose timeout a cold build would exceed. */
export default async function buildPreviewBundle(): Promise<void> {
  const context = await request.newContext({ baseURL: PREVIEW_URL, timeout: BUNDLE_TIMEOUT_MS });
  const html = await (await context.get('/')).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${PREVIEW_URL} names no bundle: ${html}`);
  const response = await context.get(bundlePath);
  if (!response.ok()) throw new Error(`The preview failed to build: ${await response.text()}`);
  await context.dispose();
}
