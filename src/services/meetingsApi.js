import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

const OPERATIONS_BY_ACTION = {
  accept: 'POST /meetings/{meeting_id}/accept',
  decline: 'POST /meetings/{meeting_id}/decline',
  cancel: 'POST /meetings/{meeting_id}/cancel',
};

/** @returns {Promise<Schemas['Meeting'][]>} */
export function fetchMeetings() {
  return callApi('GET /meetings');
}

/** @returns {Promise<Schemas['MeetingOptions']>} */
export function fetchMeetingOptions(userId) {
  return callApi('GET /people/{user_id}/meeting-options', {
    params: { user_id: userId },
  });
}

/**
 * @param {Schemas['MeetingRequest']} request
 * @returns {Promise<Schemas['Meeting']>}
 */
export function requestMeeting(request) {
  return callApi('POST /meetings', { body: request });
}

/**
 * @param {{meetingId: string, action: 'accept' | 'decline' | 'cancel'}} change
 * @returns {Promise<Schemas['Meeting']>}
 */
export function updateMeeting({ meetingId, action }) {
  return callApi(OPERATIONS_BY_ACTION[action], {
    params: { meeting_id: meetingId },
  });
}
