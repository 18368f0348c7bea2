import { spawnServerCommand } from './serverProcess.mjs';

const serverProcess = spawnServerCommand(process.argv.slice(2));

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => serverProcess.kill(signal));
}
serverProcess.on('exit', exitCode => process.exit(exitCode ?? 1));
