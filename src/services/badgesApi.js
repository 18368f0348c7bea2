import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

const DOWNLOAD_TIMEOUT_MS = 120000;

/**
 * Queues the badge of `userId`, or all badges without it.
 * @returns {Promise<Schemas['BadgeExport']>}
 */
export function requestBadgeExport(userId) {
  return callApi('POST /organizer/badge-exports', { body: { userId } });
}

/** @returns {Promise<Schemas['BadgeExport']>} */
export function fetchBadgeExport(exportId) {
  return callApi('GET /organizer/badge-exports/{export_id}', {
    params: { export_id: exportId },
  });
}

/** @returns {Promise<Schemas['BadgeFile']>} */
export function fetchBadgeFile(exportId) {
  return callApi('GET /organizer/badge-exports/{export_id}/file', {
    params: { export_id: exportId },
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
}
