import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Overview']>} */
export function fetchOverview() {
  return callApi('GET /organizer/overview');
}

/**
 * @param {Schemas['EventUpdate']} body
 * @returns {Promise<Schemas['Event']>}
 */
export function saveEvent(body) {
  return callApi('PUT /organizer/event', { body });
}

/**
 * @param {Schemas['CategoryCreation']} body
 * @returns {Promise<Schemas['Category']>}
 */
export function createCategory(body) {
  return callApi('POST /organizer/categories', { body });
}

/** @returns {Promise<Schemas['Category']>} */
export function renameCategory(categoryId, name) {
  return callApi('PATCH /organizer/categories/{category_id}', {
    params: { category_id: categoryId },
    body: { name },
  });
}

export function deleteCategory(categoryId) {
  return callApi('DELETE /organizer/categories/{category_id}', {
    params: { category_id: categoryId },
  });
}

/** @returns {Promise<Schemas['Category'][]>} */
export function reorderCategories(categoryIds) {
  return callApi('PUT /organizer/category-order', { body: { categoryIds } });
}

/**
 * @param {Schemas['SessionCreation']} body
 * @returns {Promise<Schemas['Session']>}
 */
export function createSession(body) {
  return callApi('POST /organizer/sessions', { body });
}

/**
 * @param {Schemas['SessionUpdate']} body
 * @returns {Promise<Schemas['Session']>}
 */
export function updateSession(sessionId, body) {
  return callApi('PATCH /organizer/sessions/{session_id}', {
    params: { session_id: sessionId },
    body,
  });
}

export function deleteSession(sessionId) {
  return callApi('DELETE /organizer/sessions/{session_id}', {
    params: { session_id: sessionId },
  });
}

/** @returns {Promise<Schemas['Roster']>} */
export function fetchRoster(sessionId) {
  return callApi('GET /organizer/sessions/{session_id}/roster', {
    params: { session_id: sessionId },
  });
}

export function releaseSeat(sessionId, userId) {
  return callApi('DELETE /organizer/sessions/{session_id}/roster/{user_id}', {
    params: { session_id: sessionId, user_id: userId },
  });
}
