import { Passkey } from 'react-native-passkey';

// react-native-passkey's error names, and the codes that i18n/en/passkeys.json words.
const ERROR_CODES = {
  CredentialAlreadyExists: 'passkey_exists',
  NoCreateOption: 'passkey_no_provider',
  NoCredentials: 'passkey_missing',
};

/** Resolves to the credential as WebAuthn JSON, or to null if the user cancelled. */
async function resolveCredential(credentialPromise) {
  try {
    return await credentialPromise;
  } catch ({ error: errorName }) {
    if (errorName === 'UserCancelled') {
      return null;
    }
    throw Object.assign(new Error(`Passkey request failed: ${errorName}.`), {
      code: ERROR_CODES[errorName],
    });
  }
}

/** Without `domain`, the build declares no associated domain and passkeys are unsupported. */
export function createPasskeys(domain) {
  return {
    isSupported: () => Boolean(domain) && Passkey.isSupported(),
    create: options => resolveCredential(Passkey.createPlatformKey(options)),
    get: options => resolveCredential(Passkey.getPlatformKey(options)),
  };
}
