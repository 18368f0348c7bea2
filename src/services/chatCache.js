/** Applies socket events to the cached conversation list and threads. */

import { listDistinct } from '../utils/collections';
import { applyLastMessages } from '../utils/conversations';
import { applyMessages } from '../utils/thread';
import { patchQueries } from './queryPatches';

export const CHAT_KEY = ['chat'];
export const CONVERSATIONS_KEY = [...CHAT_KEY, 'conversations'];

export function getThreadKey(conversationId) {
  return [...CHAT_KEY, 'thread', conversationId];
}

/** Stores new or changed `messages`. Only a direct conversation's first message causes a request. */
export async function storeMessages(queryClient, messages, userId) {
  const conversationIds = listDistinct(
    messages.map(message => message.conversationId),
  );
  for (const id of conversationIds) {
    const threadMessages = messages.filter(
      message => message.conversationId === id,
    );
    patchQueries(queryClient, getThreadKey(id), thread =>
      applyMessages(thread, threadMessages),
    );
  }
  await patchQueries(queryClient, CONVERSATIONS_KEY, conversations =>
    applyLastMessages(conversations, messages, userId),
  );

  const listedIds = queryClient
    .getQueryData(CONVERSATIONS_KEY)
    ?.map(conversation => conversation.id);
  if (listedIds && conversationIds.some(id => !listedIds.includes(id))) {
    await queryClient.invalidateQueries(
      { queryKey: CONVERSATIONS_KEY },
      { cancelRefetch: false },
    );
  }
}
