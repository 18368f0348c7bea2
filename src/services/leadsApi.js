import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Lead'][]>} */
export function fetchLeads() {
  return callApi('GET /leads');
}

/**
 * @param {Schemas['LeadScan']} scan
 * @returns {Promise<Schemas['LeadOperationResult']>}
 */
export function recordScan(scan) {
  return callApi('POST /leads/scans', { body: scan });
}

/**
 * @param {Schemas['LeadChanges']} changes
 * @returns {Promise<Schemas['LeadOperationResult']>}
 */
export function editLead(leadId, changes) {
  return callApi('PATCH /leads/{lead_id}', {
    params: { lead_id: leadId },
    body: changes,
  });
}

export function deleteLead(leadId) {
  return callApi('DELETE /leads/{lead_id}', { params: { lead_id: leadId } });
}

/** @returns {Promise<Schemas['ContactHolder'][]>} */
export function fetchContactHolders() {
  return callApi('GET /me/contact-holders');
}

export function shareContact(exhibitorId) {
  return callApi('PUT /me/contact-holders/{exhibitor_id}', {
    params: { exhibitor_id: exhibitorId },
  });
}

export function withdrawContact(exhibitorId) {
  return callApi('DELETE /me/contact-holders/{exhibitor_id}', {
    params: { exhibitor_id: exhibitorId },
  });
}
