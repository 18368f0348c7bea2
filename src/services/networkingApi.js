import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Match'][]>} */
export function fetchMatches() {
  return callApi('GET /matches');
}

/** @returns {Promise<Schemas['DirectoryEntry'][]>} */
export function fetchDirectory() {
  return callApi('GET /directory');
}

/** @returns {Promise<Schemas['PublicProfile']>} */
export function fetchProfile(userId) {
  return callApi('GET /people/{user_id}', { params: { user_id: userId } });
}
