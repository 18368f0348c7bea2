import { callApi } from './apiClient';
import { ApiError } from './apiError';

/** @typedef {import('./apiClient').Schemas} Schemas */

const POLL_INTERVAL_MS = 500;
const EXPORT_TIMEOUT_MS = 60000;

/** @returns {Promise<Schemas['LeadReport']>} */
export function fetchLeadReport() {
  return callApi('GET /reports/leads');
}

/** @returns {Promise<Schemas['LeadExport']>} */
export function startLeadExport() {
  return callApi('POST /reports/exports');
}

/** Polls until the export has been built, and returns it in `format` ("csv" or "html"). */
export async function waitForLeadExport(exportId, format) {
  const deadline = Date.now() + EXPORT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { content } = await callApi('GET /reports/exports/{export_id}', {
      params: { export_id: exportId },
      query: { format },
    });
    if (content !== null) {
      return content;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new ApiError({ code: 'timeout' });
}
