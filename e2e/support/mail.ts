import { expect } from '@playwright/test';

import { createApi } from './api';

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
    messages = await createApi().get(`/e2e/mail?${new URLSearchParams({ recipient })}`);
    expect(messages.length, `messages to ${recipient}`).toBeGreaterThanOrEqual(count);
  }).toPass({ timeout: DELIVERY_TIMEOUT_MS, intervals: [250] });
  return messages.at(-1)!;
}
