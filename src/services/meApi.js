import { callApi, uploadFile } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['ShareGraphic']>} */
export function recordShareGraphic(templateId, file) {
  return uploadFile('POST /me/share-graphics', file, { query: { templateId } });
}

export function deleteAccount() {
  return callApi('DELETE /me');
}
