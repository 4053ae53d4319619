/** Reads and steers the preview's stand-ins for the phone's capabilities. */
import type { Page } from '@playwright/test';

/** Waits until a stand-in has recorded an event of `type`, and returns the newest such event. */
export async function waitForDeviceEvent(page: Page, type: string) {
  const handle = await page.waitForFunction(
    (eventType) => window.deviceEvents?.findLast((event) => event.type === eventType),
    type,
  );
  return JSON.parse(JSON.stringify(await handle.jsonValue()));
}

/** Waits until a file reaches the share sheet, and returns it with its content. */
export async function waitForSharedFile(page: Page) {
  const { name, mimeType, uri } = await waitForDeviceEvent(page, 'shareFile');
  const bytes = await page.evaluate(async (blobUri) => (await fetch(blobUri)).bytes(), uri);
  return { name, mimeType, content: Buffer.from(bytes) };
}

/** Makes the loaded app's requests for these permissions fail. */
export async function denyPermissions(page: Page, permissions: string[]): Promise<void> {
  await page.evaluate((deniedPermissions) => {
    Object.assign(window, { deniedPermissions });
  }, permissions);
}
