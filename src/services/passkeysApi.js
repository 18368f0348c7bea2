import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Passkey'][]>} */
export function fetchPasskeys() {
  return callApi('GET /me/passkeys');
}

/** @returns {Promise<Schemas['PasskeyOptions']>} */
export function beginRegistration() {
  return callApi('POST /me/passkeys/options');
}

/** @returns {Promise<Schemas['Passkey']>} */
export function finishRegistration(credential) {
  return callApi('POST /me/passkeys', { body: { credential } });
}

export function deletePasskey(passkeyId) {
  return callApi('DELETE /me/passkeys/{passkey_id}', {
    params: { passkey_id: passkeyId },
  });
}

/** @returns {Promise<Schemas['PasskeyOptions']>} */
export function beginAuthentication() {
  return callApi('POST /auth/passkey/options');
}

/** @returns {Promise<Schemas['SignIn']>} */
export function finishAuthentication(credential) {
  return callApi('POST /auth/passkey/verify', { body: { credential } });
}
