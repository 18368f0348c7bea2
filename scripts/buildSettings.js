/** The phone apps' build settings, for Babel, Metro, Gradle and CocoaPods. */

const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE_PATH = path.join(__dirname, '../.env');

/** Returns the variables of the optional .env file, overridden by the process's. */
function readEnvironment() {
  const text = existsSync(ENV_FILE_PATH)
    ? readFileSync(ENV_FILE_PATH, 'utf8')
    : '';
  return { ...parseEnv(text), ...process.env };
}

/** Returns the settings, and throws if one is invalid. `isRelease` requires an https API_URL. */
function readBuildSettings({
  isRelease = false,
  environment = readEnvironment(),
} = {}) {
  const apiUrl =
    environment.API_URL || `http://localhost:${environment.API_PORT ?? 5050}`;
  const passkeyDomain = environment.PASSKEY_DOMAIN ?? '';
  // socket.io would read a path as its namespace.
  if (!/^https?:\/\/[^/\s]+\/?$/.test(apiUrl)) {
    throw new Error(`API_URL=${apiUrl} is not an http(s) URL without a path.`);
  }
  if (isRelease && !apiUrl.startsWith('https://')) {
    throw new Error(
      `A release build requires an https API_URL, not ${apiUrl}.`,
    );
  }
  if (!/^[a-z0-9.-]*$/.test(passkeyDomain)) {
    throw new Error(
      `PASSKEY_DOMAIN=${passkeyDomain} is not a lower-case host name.`,
    );
  }
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    sentryDsn: environment.APP_SENTRY_DSN ?? '',
    passkeyDomain,
  };
}

module.exports = { readBuildSettings };
