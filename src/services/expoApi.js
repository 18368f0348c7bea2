import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Exhibitor'][]>} */
export function fetchExhibitors() {
  return callApi('GET /exhibitors');
}

export function recordStandView(exhibitorId) {
  return callApi('POST /exhibitors/{exhibitor_id}/views', {
    params: { exhibitor_id: exhibitorId },
  });
}

/** @param {Schemas['StandUpdate']} changes */
export function updateOwnStand(changes) {
  return callApi('PATCH /me/stand', { body: changes });
}

/** @param {Schemas['ExhibitorCreation']} attributes */
export function createExhibitor(attributes) {
  return callApi('POST /organizer/exhibitors', { body: attributes });
}

/** @param {Schemas['ExhibitorUpdate']} changes */
export function updateExhibitor(exhibitorId, changes) {
  return callApi('PATCH /organizer/exhibitors/{exhibitor_id}', {
    params: { exhibitor_id: exhibitorId },
    body: changes,
  });
}

/** `leadCount` is the number of leads whose deletion the organizer has confirmed. */
export function deleteExhibitor({ exhibitorId, leadCount }) {
  return callApi('DELETE /organizer/exhibitors/{exhibitor_id}', {
    params: { exhibitor_id: exhibitorId },
    query: { leadCount },
  });
}
