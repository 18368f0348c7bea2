import { callApi, uploadFile } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

export function requestCode(email) {
  return callApi('POST /auth/request', { body: { email } });
}

/** @returns {Promise<Schemas['SignIn']>} */
export function verifyCode({ email, code }) {
  return callApi('POST /auth/verify', { body: { email, code } });
}

export function revokeToken() {
  return callApi('POST /auth/sign-out');
}

/** @returns {Promise<Schemas['Account']>} */
export function fetchAccount() {
  return callApi('GET /me');
}

/** @param {Schemas['ProfileUpdate']} changes */
export function updateProfile(changes) {
  return callApi('PATCH /me', { body: changes });
}

/** @param {Schemas['Onboarding']} profile */
export function completeOnboarding(profile) {
  return callApi('POST /me/onboarding', { body: profile });
}

/** @returns {Promise<Schemas['UploadedPhoto']>} */
export function uploadPhoto(file) {
  return uploadFile('POST /media', file);
}
