/** Drives the client's web page, and generates the files that a client would upload. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { PYTHON_PATH, ROOT_DIRECTORY } from '../../dev/commands';
import { waitForDeviceEvent } from './device';
import { createCredit } from './records';
import type { TestUser } from './users';

export const INVALID_LINK_MESSAGE = 'Esta liga ya no es válida, pide una nueva a tu asesor';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** `call` is a Python call to a function of the server tests' `sample_files` module. */
function generateFile(name: string, mimeType: string, call: string): TestFile {
  const script = `import sys; from tests.sample_files import *; sys.stdout.buffer.write(${call})`;
  const buffer = execFileSync(path.join(ROOT_DIRECTORY, PYTHON_PATH), ['-c', script], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    maxBuffer: Infinity,
  });
  return { name, mimeType, buffer };
}

export const createPdf = () => generateFile('ine.pdf', 'application/pdf', 'create_pdf()');

export const createProtectedPdf = (password: string) =>
  generateFile('estado.pdf', 'application/pdf', `create_encrypted_pdf("${password}")`);

export const createPhoto = (sizeBytes = 50_000) =>
  generateFile('image.jpg', 'image/jpeg', `create_jpeg_of_size(${sizeBytes})`);

/** 12 megapixels, 3000 wide and 4000 high once its EXIF orientation is applied. */
export const createCameraPhoto = () =>
  generateFile('image.jpg', 'image/jpeg', 'create_sideways_photo(size=(3000, 4000))');

export const createMislabeledHeic = () => generateFile('ine.jpg', '', 'create_heic()');

/** Creates a credit with a link, and opens the link in `page`. */
export async function openNewPortal(page: Page, broker: TestUser, { hasConsent = true } = {}) {
  const credit = await createCredit(broker);
  const { url } = await broker.api.post(`/credits/${credit.id}/portal-link`);
  if (hasConsent) await page.request.post(`${url}/consent`);
  await page.goto(url);
  return { creditPath: `/credits/${credit.id}`, url: url as string };
}

export function getPortalItem(page: Page, label: string) {
  return page.getByRole('listitem').filter({
    has: page.getByRole('heading', { name: label, exact: true }),
  });
}

/** Answers the open sheet that asks for the source of the files. */
export async function chooseFiles(
  page: Page,
  files: TestFile[],
  source = 'Elegir fotos o archivos',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: source }).click(),
  ]);
  await chooser.setFiles(files);
}

export async function uploadFiles(page: Page, label: string, files: TestFile[]) {
  await getPortalItem(page, label)
    .getByRole('button', { name: /^(Subir|Agregar) / })
    .click();
  await chooseFiles(page, files);
}

/** Limits the upload speed of `page`, so that a test can act in the middle of an upload. */
export async function throttleUploads(page: Page, bytesPerSecond: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

/** Returns the link in the message that the app handed to the share sheet, and forgets it. */
export async function takeSharedLink(page: Page): Promise<string> {
  const { message } = await waitForDeviceEvent(page, 'shareText');
  await page.evaluate(() => window.deviceEvents?.splice(0));
  expect(message).toMatch(/\nhttp\S+$/);
  return message.split('\n').at(-1);
}
