/** The servers that end-to-end tests and screenshots run against, apart from the dev data. */
import path from 'node:path';

import { buildPreviewCommand, LOOPBACK_HOST, OUTPUT_DIRECTORY, PORTS } from './commands';

export const API_URL = `http://${LOOPBACK_HOST}:${PORTS.testApi}`;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.testPreview}`;
export const TEST_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'e2e');

/** Keeps the PostgreSQL server of DATABASE_URL and replaces the database name. */
function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? `postgresql://postgres@${LOOPBACK_HOST}:5432`);
  url.pathname = `/zaguan_e2e_${PORTS.testApi}`;
  return url.href;
}

/** Every required setting, because tests also run the operator's CLI, which has no defaults. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: buildDatabaseUrl(),
  SECRET_KEY: 'end-to-end-only-secret-key-0123456789',
  SMTP_URL: `smtp://${LOOPBACK_HOST}:1025`,
  MAIL_FROM: 'Zaguán <avisos@example.com>',
  PUBLIC_URL: API_URL,
  STORAGE_DIRECTORY: path.join(TEST_DIRECTORY, 'storage'),
  MAIL_DIRECTORY: path.join(TEST_DIRECTORY, 'mail'),
};

export const PREVIEW_COMMAND = buildPreviewCommand(PORTS.testPreview, API_URL);
