/** Pure updates of the conversation list. Each gives the same result when repeated or reordered. */

import { toMilliseconds } from './time';

export function isGeneral(conversation) {
  return conversation.type === 'general';
}

export function getUnreadCount({ lastMessage, lastReadSequence }) {
  return Math.max(0, (lastMessage?.sequence ?? 0) - lastReadSequence);
}

export function applyReadMark(conversations, conversationId, sequence) {
  return conversations.map(conversation =>
    conversation.id === conversationId &&
    conversation.lastReadSequence < sequence
      ? { ...conversation, lastReadSequence: sequence }
      : conversation,
  );
}

/** Applies new or changed `messages`. As on the server, a user has read up to their own message. */
export function applyLastMessages(conversations, messages, userId) {
  return conversations
    .map(conversation =>
      messages
        .filter(message => message.conversationId === conversation.id)
        .reduce(
          (updated, message) => applyLastMessage(updated, message, userId),
          conversation,
        ),
    )
    .sort(compareConversations);
}

function applyLastMessage(conversation, message, userId) {
  const { lastMessage, lastReadSequence } = conversation;
  const isNewer =
    !lastMessage ||
    (message.sequence - lastMessage.sequence ||
      message.revision - lastMessage.revision) > 0;
  const ownSequence = message.author?.id === userId ? message.sequence : 0;
  return {
    ...conversation,
    lastMessage: isNewer ? message : lastMessage,
    lastReadSequence: Math.max(lastReadSequence, ownSequence),
  };
}

function compareConversations(first, second) {
  return (
    isGeneral(second) - isGeneral(first) ||
    toMilliseconds(second.lastMessage?.createdAt) -
      toMilliseconds(first.lastMessage?.createdAt)
  );
}
