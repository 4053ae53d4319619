/** The Playwright configuration that end-to-end tests and screenshots share. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import {
  buildApiCommand,
  buildWorkerCommand,
  exitWithError,
  LOOPBACK_HOST,
  PORTS,
  PYTHON_PATH,
  ROOT_DIRECTORY,
} from './commands';
import {
  API_URL,
  PREVIEW_COMMAND,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  TEST_DIRECTORY,
} from './testEnvironment';

const LOG_DIRECTORY = path.relative(ROOT_DIRECTORY, TEST_DIRECTORY);
const STARTUP_TIMEOUT_MS = 300_000;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  // The meeting page holds a call on loopback with generated audio and video.
  // Two cameras, as on a phone, at a frame rate that a busy machine can encode.
  '--use-fake-device-for-media-stream=device-count=2,fps=10',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  return (
    candidatePaths.find(existsSync) ??
    exitWithError('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.')
  );
}

/** Each run starts from an empty database, with the sample agencies when `isSeeded` is true. */
export function buildPlaywrightConfig({ isSeeded }: { isSeeded: boolean }): PlaywrightTestConfig {
  const api = buildApiCommand(
    'dev.server.e2e:create_e2e_app',
    LOOPBACK_HOST,
    PORTS.testApi,
    SERVER_ENVIRONMENT,
  );
  const worker = buildWorkerCommand(SERVER_ENVIRONMENT);
  const resetFiles = 'rm -rf "$STORAGE_DIRECTORY" "$MAIL_DIRECTORY" && mkdir -p "$MAIL_DIRECTORY"';
  const resetDatabase = `${PYTHON_PATH} -m dev.server.database --reset ${isSeeded ? '' : '--no-seed'}`;
  return {
    globalSetup: path.join(__dirname, 'buildPreviewBundle.ts'),
    outputDir: path.join(TEST_DIRECTORY, 'results'),
    reporter: 'list',
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    timeout: 240_000,
    expect: { timeout: 30_000 },
    use: {
      baseURL: PREVIEW_URL,
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: 'es-MX',
      timezoneId: 'America/Mexico_City',
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    },
    webServer: [
      {
        ...api,
        command: `${resetFiles} && ${resetDatabase} && ${api.command} 2> ${LOG_DIRECTORY}/api.log`,
        url: `${API_URL}/health`,
        timeout: STARTUP_TIMEOUT_MS,
      },
      // Nothing waits for the worker: the outbox holds its work until it is up.
      { ...worker, command: `${worker.command} 2> ${LOG_DIRECTORY}/worker.log` },
      {
        ...PREVIEW_COMMAND,
        url: `${PREVIEW_URL}/status`,
        reuseExistingServer: true,
        timeout: STARTUP_TIMEOUT_MS,
      },
    ],
  };
}
