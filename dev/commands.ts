/** Ports, paths and shell commands that `npm run dev` and the browser tests share. */
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'output');
export const PYTHON_PATH = 'server/.venv/bin/python';
export const LOOPBACK_HOST = '127.0.0.1';

/** Every port is an offset from ZAGUAN_PORT, so that several checkouts can run side by side. */
const BASE_PORT = Number(process.env.ZAGUAN_PORT ?? 8000);
export const PORTS = {
  api: BASE_PORT,
  metro: BASE_PORT + 81,
  preview: BASE_PORT + 82,
  testApi: BASE_PORT + 90,
  testPreview: BASE_PORT + 91,
};

export interface Command {
  name: string;
  command: string;
  cwd: string;
  env: Record<string, string>;
}

type Environment = Command['env'];

/** Prints `message` as one line, without a stack trace. */
export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function buildApiCommand(
  appFactory: string,
  host: string,
  port: number,
  env: Environment,
): Command {
  // The access log would hold portal tokens and search text.
  const options = `--factory --host ${host} --port ${port} --no-access-log`;
  return {
    name: 'api',
    command: `${PYTHON_PATH} -m uvicorn ${appFactory} ${options}`,
    cwd: ROOT_DIRECTORY,
    env,
  };
}

export function buildWorkerCommand(env: Environment): Command {
  return {
    name: 'worker',
    command: `${PYTHON_PATH} -m dev.server.worker`,
    cwd: ROOT_DIRECTORY,
    env,
  };
}

/** Headless, Expo prints no QR code, announces nothing on the network and downloads no debugger. */
export function buildExpoEnvironment(apiUrl: string, { isHeadless = true } = {}): Environment {
  return {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: String(isHeadless),
  };
}

export function buildPreviewCommand(port: number, apiUrl: string): Command {
  return {
    name: 'preview',
    command: `npx expo start --localhost --port ${port}`,
    cwd: path.join(ROOT_DIRECTORY, 'dev', 'preview'),
    env: buildExpoEnvironment(apiUrl),
  };
}
