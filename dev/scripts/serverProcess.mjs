import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url),
);
export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32'
    ? '.venv/Scripts/python.exe'
    : '.venv/bin/python',
);
const STARTUP_TIMEOUT_MS = 120000;
const POLL_INTERVAL_MS = 100;

/** Starts `python -m dev` with `commandArguments`. Relative paths resolve against the caller's directory. */
export function spawnServerCommand(commandArguments, { env, ...options } = {}) {
  if (!existsSync(PYTHON_PATH)) {
    console.error(
      "The server's packages are missing. Run: poetry -C server install --compile",
    );
    process.exit(1);
  }
  // -P keeps the working directory, whose dev/ is the app's, off the module path.
  return spawn(PYTHON_PATH, ['-P', '-m', 'dev', ...commandArguments], {
    cwd: process.env.INIT_CWD,
    stdio: 'inherit',
    env: {
      ...process.env,
      PYTHONPATH: SERVER_DIRECTORY,
      PYTHONUNBUFFERED: '1',
      ...env,
    },
    ...options,
  });
}

/** Resolves once `apiUrl` is healthy. Rejects if `serverProcess` exits first. */
export async function waitUntilHealthy(apiUrl, serverProcess) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  const isRunning = () =>
    serverProcess.exitCode === null && serverProcess.signalCode === null;
  while (isRunning() && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The server at ${apiUrl} did not start.`);
}
