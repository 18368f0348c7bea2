import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Rating'][]>} */
export function fetchMyRatings() {
  return callApi('GET /me/ratings');
}

/**
 * @param {Schemas['RatingInput']} body
 * @returns {Promise<Schemas['Rating']>}
 */
export function saveRating(sessionId, body) {
  return callApi('PUT /sessions/{session_id}/rating', {
    params: { session_id: sessionId },
    body,
  });
}

/** @returns {Promise<Schemas['RatingSummary']>} */
export function fetchRatingSummary(sessionId) {
  return callApi('GET /sessions/{session_id}/rating-summary', {
    params: { session_id: sessionId },
  });
}

/** @returns {Promise<Schemas['SessionFeedback'][]>} */
export function fetchSpeakerFeedback() {
  return callApi('GET /me/sessions');
}

/** @returns {Promise<Schemas['SessionFeedback'][]>} */
export function fetchAllFeedback() {
  return callApi('GET /organizer/ratings');
}
