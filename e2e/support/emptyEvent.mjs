import { once } from 'node:events';

import { spawnServerCommand } from '../../dev/scripts/serverProcess.mjs';

/** Empties the database of `server` and runs `flask create-organizer` for `email`. */
export async function resetToFirstOrganizer(server, email) {
  await server.reset({ empty: true });
  const command = spawnServerCommand(['flask', 'create-organizer', email], {
    env: server.environment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(command, 'exit');
  if (exitCode !== 0) {
    throw new Error(`flask create-organizer exited with code ${exitCode}.`);
  }
}
