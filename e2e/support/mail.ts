import { expect } from '@playwright/test';

import { runPythonModule } from './python';

const DELIVERY_TIMEOUT_MS = 90_000;

interface Mail {
  subject: string;
  text: string;
  html: string;
}

/** Waits until the worker has sent `count` messages to `recipient`, and returns the newest. */
export async function waitForMail(recipient: string, count = 1): Promise<Mail> {
  let messages: Mail[] = [];
  await expect(async () => {
    messages = JSON.parse(await runPythonModule('dev.server.mailbox', recipient));
    expect(messages.length, `messages to ${recipient}`).toBeGreaterThanOrEqual(count);
  }).toPass({ timeout: DELIVERY_TIMEOUT_MS, intervals: [1000] });
  return messages.at(-1)!;
}
