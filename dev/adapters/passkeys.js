/** Resolves to the credential as WebAuthn JSON, or to null if the user cancelled. */
async function serializeCredential(credentialPromise) {
  try {
    return (await credentialPromise).toJSON();
  } catch (error) {
    if (error.name === 'NotAllowedError') {
      return null;
    }
    if (error.name === 'InvalidStateError') {
      throw Object.assign(new Error(error.message), { code: 'passkey_exists' });
    }
    throw error;
  }
}

/** The browser's own WebAuthn client. */
export const passkeys = {
  isSupported: () => Boolean(window.PublicKeyCredential),
  create: options =>
    serializeCredential(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  get: options =>
    serializeCredential(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
