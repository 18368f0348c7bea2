/** Starts the server, Metro and the preview. All three stop when one does, or on Ctrl-C. */

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

import { spawnServerCommand, waitUntilHealthy } from './serverProcess.mjs';

const PORTS = {
  API_PORT: process.env.API_PORT ?? '5050',
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? '5173',
  RCT_METRO_PORT: process.env.RCT_METRO_PORT ?? '8081',
};
const PREVIEW_URL = `http://localhost:${PORTS.PREVIEW_PORT}`;
const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const childProcesses = [];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function requireFreePort([variableName, port]) {
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening').catch(() =>
    exitWithMessage(`Port ${port} is in use. Free it, or set ${variableName}.`),
  );
  await once(listener.close(), 'close');
}

function stopAll(exitCode) {
  process.exitCode ??= exitCode;
  childProcesses.forEach(childProcess => childProcess.kill());
}

function superviseProcess(childProcess) {
  childProcesses.push(childProcess);
  childProcess.on('exit', exitCode => stopAll(exitCode ?? 0));
}

function startNodeScript(scriptArguments, stdout) {
  superviseProcess(
    spawn(process.execPath, scriptArguments, {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...PORTS },
      stdio: ['ignore', stdout, 'inherit'],
    }),
  );
}

function startBundlers() {
  startNodeScript(
    [
      'node_modules/vite/bin/vite.js',
      '--config=dev/preview/vite.config.mjs',
      `--port=${PORTS.PREVIEW_PORT}`,
      '--logLevel=warn',
    ],
    'inherit',
  );
  // Metro's standard output is a banner that would push the addresses off the screen.
  startNodeScript(
    [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      `--port=${PORTS.RCT_METRO_PORT}`,
    ],
    'ignore',
  );
  console.log(
    [
      `Metro: http://localhost:${PORTS.RCT_METRO_PORT} (for npm run ios and npm run android)`,
      `Preview: ${PREVIEW_URL}`,
      'Ctrl-C stops everything.',
    ].join('\n'),
  );
}

if (!existsSync(`${PROJECT_DIRECTORY}/node_modules/vite`)) {
  exitWithMessage("The app's packages are missing. Run: npm ci");
}
await Promise.all(Object.entries(PORTS).map(requireFreePort));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAll(0));
}

const serverProcess = spawnServerCommand(['serve'], {
  env: { ...PORTS, PREVIEW_URL },
});
superviseProcess(serverProcess);
try {
  await waitUntilHealthy(`http://127.0.0.1:${PORTS.API_PORT}`, serverProcess);
  startBundlers();
} catch (error) {
  // A server that has exited has printed its own reason.
  if (process.exitCode === undefined) {
    console.error(error.message);
    stopAll(1);
  }
}
