import { callApi } from './apiClient';
import { callSocket } from './socket';

/** @typedef {import('./apiClient').Schemas} Schemas */

/** @returns {Promise<Schemas['ConversationSummary'][]>} */
export function fetchConversations() {
  return callApi('GET /conversations');
}

/** @returns {Promise<Schemas['Conversation']>} */
export function fetchConversation(conversationId) {
  return callApi('GET /conversations/{conversation_id}', {
    params: { conversation_id: conversationId },
  });
}

/** @returns {Promise<Schemas['Conversation']>} */
export function openDirectConversation(userId) {
  return callApi('POST /conversations', { body: { userId } });
}

/** @returns {Promise<Schemas['MessagePage']>} */
export function fetchMessagePage(conversationId, beforeSequence) {
  return callApi('GET /conversations/{conversation_id}/messages', {
    params: { conversation_id: conversationId },
    query: { beforeSequence },
  });
}

/** @returns {Promise<Schemas['MessageChanges']>} */
export function fetchMessageChanges(conversationId, afterRevision) {
  return callApi('GET /conversations/{conversation_id}/changes', {
    params: { conversation_id: conversationId },
    query: { afterRevision },
  });
}

/**
 * @param {Schemas['MessageSend']} message
 * @returns {Promise<Schemas['Message']>}
 */
export function sendMessage(socket, message) {
  return callSocket(socket, 'message:send', message);
}

export function saveReadMark(conversationId, sequence) {
  return callApi('PUT /conversations/{conversation_id}/read-mark', {
    params: { conversation_id: conversationId },
    body: { sequence },
  });
}

export function reportMessage({ messageId, reason }) {
  return callApi('POST /messages/{message_id}/reports', {
    params: { message_id: messageId },
    body: { reason },
  });
}

/** @returns {Promise<Schemas['Person'][]>} */
export function fetchBlockedPeople() {
  return callApi('GET /me/blocks');
}

export function saveBlock(userId, isBlocked) {
  return callApi(
    isBlocked ? 'PUT /me/blocks/{user_id}' : 'DELETE /me/blocks/{user_id}',
    { params: { user_id: userId } },
  );
}

/** @returns {Promise<Schemas['ReportedMessage'][]>} */
export function fetchReportedMessages() {
  return callApi('GET /organizer/reported-messages');
}

export function restoreMessage(messageId) {
  return callApi('POST /organizer/messages/{message_id}/restoration', {
    params: { message_id: messageId },
  });
}

export function deleteMessage(messageId) {
  return callApi('DELETE /organizer/messages/{message_id}', {
    params: { message_id: messageId },
  });
}
