import type { Page } from '@playwright/test';

import { waitForMail } from './mail';

/** Fills in and submits the sign-in screen. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Correo', { exact: true }).fill(email);
  await page.getByLabel('Contraseña', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Entrar', exact: true }).click();
}

/** Returns the one-time code of the newest message to `recipient`, as the message prints it. */
export async function findMailCode(recipient: string): Promise<string> {
  const { text } = await waitForMail(recipient);
  const code = /^\s*(\d{4} ?\d{4})\s*$/m.exec(text)?.[1];
  if (!code) throw new Error(`The message to ${recipient} has no 8-digit code: ${text}`);
  return code;
}
