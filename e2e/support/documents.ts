/** Arranges and drives a credit's checklist. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FileChooser, Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../dev/commands';
import { runPythonModule } from './python';
import type { TestUser } from './users';

export const PDF_PASSWORD = 'NURA900101';

const SAMPLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sample-uploads', String(process.pid));

type SampleName =
  'ine-frente.jpg' | 'ine-reverso.heic' | 'estado-de-cuenta.pdf' | 'estado-protegido.pdf';

interface Credit {
  id: string;
  documents: { id: string; label: string }[];
}

let samplesWritten: Promise<string> | undefined;

export async function getSamplePath(name: SampleName): Promise<string> {
  samplesWritten ??= runPythonModule('dev.server.sample_uploads', SAMPLE_DIRECTORY);
  await samplesWritten;
  return path.join(SAMPLE_DIRECTORY, name);
}

/** The item's path, which the API and the app's viewer share. */
export function getItemPath(credit: Credit, label: string): string {
  const item = credit.documents.find((document) => document.label === label)!;
  return `/credits/${credit.id}/documents/${item.id}`;
}

/** Uploads samples through the API, and returns the identifiers of the item's files. */
export async function uploadSamples(user: TestUser, itemPath: string, ...names: SampleName[]) {
  let fileIds: string[] = [];
  for (const name of names) {
    const form = new FormData();
    form.append('file', new Blob([await readFile(await getSamplePath(name))]), name);
    const item = await user.api.post(`${itemPath}/file`, form);
    fileIds = item.files.map((file: { id: string }) => file.id);
  }
  return fileIds;
}

export async function approveSamples(user: TestUser, itemPath: string, ...names: SampleName[]) {
  const fileIds = await uploadSamples(user, itemPath, ...names);
  await user.api.post(`${itemPath}/review`, { status: 'approved', fileIds });
}

export function getItemRow(page: Page, label: string) {
  return page.getByRole('button').filter({ has: page.getByText(label, { exact: true }) });
}

/** Opens the actions of an item that has no files, and picks `files` with the file picker. */
export async function pickFiles(
  page: Page,
  label: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  await getItemRow(page, label).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Elegir archivos' }).click();
  await (await fileChooser).setFiles(files);
}

/** Waits until the viewer shows the decoded image of a page. */
export async function waitForPage(page: Page, name: string): Promise<void> {
  await page.getByRole('img', { name }).evaluate((image: HTMLImageElement) => image.decode());
}
