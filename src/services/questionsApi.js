import { callApi } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['Question'][]>} */
export function fetchQuestions(sessionId) {
  return callApi('GET /sessions/{session_id}/questions', {
    params: { session_id: sessionId },
  });
}

/** @returns {Promise<Schemas['QuestionCount']>} */
export function fetchQuestionCount(sessionId) {
  return callApi('GET /sessions/{session_id}/questions/count', {
    params: { session_id: sessionId },
  });
}

/** @returns {Promise<Schemas['Question'][]>} */
export function fetchQuestionsForReview(hidden) {
  return callApi('GET /organizer/questions', { query: { hidden } });
}

/**
 * @param {Schemas['QuestionInput']} body
 * @returns {Promise<Schemas['Question']>}
 */
export function askQuestion(sessionId, body) {
  return callApi('POST /sessions/{session_id}/questions', {
    params: { session_id: sessionId },
    body,
  });
}

/** @returns {Promise<Schemas['UpvoteTotal']>} */
export function saveUpvote({ id, hasUpvoted }) {
  return callApi(
    hasUpvoted
      ? 'PUT /questions/{question_id}/upvote'
      : 'DELETE /questions/{question_id}/upvote',
    { params: { question_id: id } },
  );
}

export function saveQuestionStatus({ id, status }) {
  return callApi('PUT /questions/{question_id}/status', {
    params: { question_id: id },
    body: { status },
  });
}
