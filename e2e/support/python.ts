import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PYTHON_PATH, ROOT_DIRECTORY } from '../../dev/commands';
import { SERVER_ENVIRONMENT } from '../../dev/testEnvironment';

/** Runs `python -m <module>` against the test database and returns its standard output. */
export async function runPythonModule(module: string, ...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', module, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
  return stdout;
}
