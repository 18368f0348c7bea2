import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Session'][]>} */
export function fetchSessions() {
  return callApi('GET /sessions');
}

/** @returns {Promise<Schemas['SeatCount'][]>} */
export function fetchSeatCounts() {
  return callApi('GET /seats');
}

/** @returns {Promise<Schemas['Schedule']>} */
export function fetchSchedule() {
  return callApi('GET /me/schedule');
}

export function saveStar(sessionId, isStarred) {
  return callApi(
    isStarred
      ? 'PUT /me/schedule/{session_id}'
      : 'DELETE /me/schedule/{session_id}',
    { params: { session_id: sessionId } },
  );
}

/** @returns {Promise<Schemas['Reservation']>} */
export function reserveSeat(sessionId) {
  return callApi('POST /sessions/{session_id}/reservation', {
    params: { session_id: sessionId },
  });
}

export function cancelReservation(sessionId) {
  return callApi('DELETE /sessions/{session_id}/reservation', {
    params: { session_id: sessionId },
  });
}

export function joinWaitlist(sessionId) {
  return callApi('PUT /sessions/{session_id}/waitlist', {
    params: { session_id: sessionId },
  });
}

export function leaveWaitlist(sessionId) {
  return callApi('DELETE /sessions/{session_id}/waitlist', {
    params: { session_id: sessionId },
  });
}

/** @returns {Promise<string>} the day plan in iCalendar format */
export function fetchCalendar() {
  return callApi('GET /me/calendar');
}
