import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/**
 * @param {{search?: string, role?: string, cursor?: string}} query
 * @returns {Promise<Schemas['ParticipantPage']>}
 */
export function searchParticipants(query) {
  return callApi('GET /organizer/participants', { query });
}

/** @returns {Promise<Schemas['Participant']>} */
export function fetchParticipant(userId) {
  return callApi('GET /organizer/participants/{user_id}', {
    params: { user_id: userId },
  });
}

/**
 * @param {Schemas['ParticipantCreation']} body
 * @returns {Promise<Schemas['Participant']>}
 */
export function createParticipant(body) {
  return callApi('POST /organizer/participants', { body });
}

/**
 * @param {Schemas['ParticipantUpdate']} body
 * @returns {Promise<Schemas['Participant']>}
 */
export function updateParticipant(userId, body) {
  return callApi('PATCH /organizer/participants/{user_id}', {
    params: { user_id: userId },
    body,
  });
}

/** @returns {Promise<Schemas['Participant']>} */
export function suspendParticipant(userId) {
  return callApi('POST /organizer/participants/{user_id}/suspension', {
    params: { user_id: userId },
  });
}

/** @returns {Promise<Schemas['Participant']>} */
export function liftSuspension(userId) {
  return callApi('DELETE /organizer/participants/{user_id}/suspension', {
    params: { user_id: userId },
  });
}

/** @returns {Promise<Schemas['Participant']>} */
export function reissueBadge(userId) {
  return callApi('POST /organizer/participants/{user_id}/badge-code', {
    params: { user_id: userId },
  });
}
