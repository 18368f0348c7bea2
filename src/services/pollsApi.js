import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Poll'][]>} */
export function fetchOpenPolls() {
  return callApi('GET /polls/open');
}

/** @returns {Promise<Schemas['Poll'][]>} */
export function fetchSessionPolls(sessionId) {
  return callApi('GET /sessions/{session_id}/polls', {
    params: { session_id: sessionId },
  });
}

/** @returns {Promise<Schemas['Poll'][]>} */
export function fetchAllPolls() {
  return callApi('GET /organizer/polls');
}

/** @returns {Promise<Schemas['Poll']>} */
export function fetchPoll(pollId) {
  return callApi('GET /polls/{poll_id}', { params: { poll_id: pollId } });
}

/** @returns {Promise<Schemas['PollResults']>} */
export function castVote(pollId, optionId) {
  return callApi('POST /polls/{poll_id}/vote', {
    params: { poll_id: pollId },
    body: { optionId },
  });
}

/**
 * Creates a draft when `pollId` is undefined.
 *
 * @param {Schemas['PollInput'] | Schemas['PollCreation']} body
 * @returns {Promise<Schemas['Poll']>}
 */
export function savePoll(pollId, body) {
  return callApi(
    pollId ? 'PUT /organizer/polls/{poll_id}' : 'POST /organizer/polls',
    { params: { poll_id: pollId }, body },
  );
}

/** @returns {Promise<Schemas['Poll']>} */
export function savePollStatus(pollId, status) {
  return callApi('PUT /organizer/polls/{poll_id}/status', {
    params: { poll_id: pollId },
    body: { status },
  });
}

export function deletePoll(pollId) {
  return callApi('DELETE /organizer/polls/{poll_id}', {
    params: { poll_id: pollId },
  });
}
