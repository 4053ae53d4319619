/** `npm run dev`: prepares the database, then runs the API, the worker, Metro and the preview. */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import {
  buildApiCommand,
  buildExpoEnvironment,
  buildPreviewCommand,
  buildWorkerCommand,
  exitWithError,
  LOOPBACK_HOST,
  PORTS,
  PYTHON_PATH,
} from './commands';

function findLanHost(): string {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!host) {
    throw new Error('--lan found no IPv4 address. Connect to the same network as the phone.');
  }
  return host;
}

async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} is in use. Stop its process, or set ZAGUAN_PORT to move all ports.`,
    );
  }
  await once(server.close(), 'close');
}

/** Creates, migrates and seeds the database. The command prints its own errors and the logins. */
function prepareDatabase(env: Record<string, string>): void {
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.server.database'], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(1);
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv is missing. Run: poetry -C server install');
  }
  await Promise.all([PORTS.api, PORTS.metro, PORTS.preview].map(assertPortIsFree));

  const host = values.lan ? findLanHost() : LOOPBACK_HOST;
  const apiUrl = `http://${host}:${PORTS.api}`;
  const serverEnvironment = { PUBLIC_URL: apiUrl };
  prepareDatabase(serverEnvironment);

  console.log(`
Browser preview  http://${LOOPBACK_HOST}:${PORTS.preview}
API and portal   ${apiUrl}
Phone            exp://${host}:${PORTS.metro}${values.lan ? '' : ' (a real phone needs: npm run dev -- --lan)'}
Sent e-mail      dev/output/mail

Ctrl-C stops everything.
`);

  const api = buildApiCommand(
    'dev.server.api:create_dev_app',
    values.lan ? '0.0.0.0' : host,
    PORTS.api,
    serverEnvironment,
  );
  const { result } = concurrently(
    [
      { ...api, command: `${api.command} --reload --reload-dir server/zaguan` },
      buildWorkerCommand(serverEnvironment),
      buildPreviewCommand(PORTS.preview, apiUrl),
      {
        name: 'metro',
        command: `npx expo start --${values.lan ? 'lan' : 'localhost'} --port ${PORTS.metro}`,
        env: {
          ...buildExpoEnvironment(apiUrl, { isHeadless: !values.lan }),
          REACT_NATIVE_PACKAGER_HOSTNAME: host,
        },
        // Expo prints its QR code and reads its key commands only when it owns the terminal.
        raw: values.lan,
      },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first', prefixColors: ['auto'] },
  );
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
}

startDevelopment().catch((error: Error) => exitWithError(error.message));
