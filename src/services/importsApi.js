import { callApi, uploadFile } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['ImportJob']>} */
export function uploadImport({ kind, file }) {
  return uploadFile('POST /organizer/imports', file, { query: { kind } });
}

/** @returns {Promise<Schemas['ImportJob']>} */
export function fetchImport(jobId) {
  return callApi('GET /organizer/imports/{job_id}', {
    params: { job_id: jobId },
  });
}

/** @returns {Promise<Schemas['ImportRow'][]>} */
export function fetchImportRows(jobId, action, pageIndex) {
  return callApi('GET /organizer/imports/{job_id}/rows', {
    params: { job_id: jobId },
    query: { action, pageIndex },
  });
}

/**
 * @param {Schemas['ImportColumnMatch']} match
 * @returns {Promise<Schemas['ImportJob']>}
 */
export function matchImportColumn(jobId, match) {
  return callApi('PATCH /organizer/imports/{job_id}/columns', {
    params: { job_id: jobId },
    body: match,
  });
}

/** @returns {Promise<Schemas['ImportJob']>} */
export function confirmImport(jobId) {
  return callApi('POST /organizer/imports/{job_id}/confirmation', {
    params: { job_id: jobId },
  });
}

export function discardImport(jobId) {
  return callApi('DELETE /organizer/imports/{job_id}', {
    params: { job_id: jobId },
  });
}
