import type { Page } from '@playwright/test';

import { waitForMail } from './mail';

/** Fills in and submits the sign-in screen. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Correo', { exact: true }).fill(email);
  await page.getByLabel('Contraseña', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Entrar', exact: true }).click();
}

/** Returns the one-time code of the newest message to `recipient`. */
export async function findMailCode(recipient: string): Promise<string> {
  const { text } = await waitForMail(recipient);
  const code = /Tu código: (\d{8})/.exec(text)?.[1];
  if (!code) throw new Error(`The message to ${recipient} has no 8-digit code: ${text}`);
  return code;
}

/** Activates the invitation sent to `email`, from the sign-in screen. */
export async function activateAccount(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Activa tu cuenta' }).click();
  await page.getByLabel('Correo de la invitación').fill(email);
  await page.getByLabel('Código de 8 dígitos').fill(await findMailCode(email));
  await page.getByRole('button', { name: 'Continuar' }).click();
  await page.getByLabel('Contraseña nueva').fill('una frase larga y nueva');
  await page.getByRole('button', { name: 'Guardar y entrar' }).click();
}
