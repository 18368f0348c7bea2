import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import {
  spawnServerCommand,
  waitUntilHealthy,
} from '../../dev/scripts/serverProcess.mjs';
import { LOGINS } from './logins.mjs';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** The real server, on a free port and a temporary database. */
export class DevServer {
  async start() {
    const port = await findFreePort();
    const databaseUrl = new URL(
      process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    );
    databaseUrl.pathname = `health_summit_e2e_${randomUUID().slice(0, 8)}`;
    this.url = `http://127.0.0.1:${port}`;
    this.environment = { API_PORT: port, DATABASE_URL: databaseUrl.href };
    this.process = spawnServerCommand(['serve', '--no-demo', '--temporary'], {
      env: this.environment,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await waitUntilHealthy(this.url, this.process);
  }

  async stop() {
    this.process.kill();
    await once(this.process, 'exit');
  }

  /** Sends `route` ("POST /path") and returns the JSON body. Throws on an error status. */
  async call(route, body, token) {
    const [method, path] = route.split(' ');
    const response = await fetch(this.url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${route} answered ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  /** Returns `{user, token, call}`, where `call` acts as the owner of `email`. */
  async signIn(email) {
    const { accessToken, user } = await this.call('POST /dev/sign-in', {
      email,
    });
    const call = (route, body) => this.call(route, body, accessToken);
    return { user, token: accessToken, call };
  }

  reset({ empty = false } = {}) {
    return this.call('POST /dev/reset', { empty });
  }

  /** Sets the clock to `localTime` ("HH:mm") on `day` of the demo event. */
  setTime(localTime, day = 1) {
    const time = `2027-05-${13 + day}T${localTime}+02:00`;
    return this.call('POST /dev/clock', { time });
  }

  /** Runs every periodic job once. */
  runJobs() {
    return this.call('POST /dev/jobs');
  }

  async findSession(title) {
    const { call } = await this.signIn(LOGINS.organizer);
    const sessions = await call('GET /sessions');
    return sessions.find(session => session.title === title);
  }

  async updateSession(session, changes) {
    const { call } = await this.signIn(LOGINS.organizer);
    return call(`PATCH /organizer/sessions/${session.id}`, changes);
  }

  /** Returns the full record of the user named `name`, with `email` and `badgeCode`. */
  async findUser(name) {
    const users = await this.call('GET /dev/users');
    return users.find(user => user.name === name);
  }
}
