/** Applies socket events to the cached conversation list and threads. */

import { applyLastMessages } from '../utils/conversations';
import { listDistinct } from '../utils/collections';
import { applyMessages } from '../utils/thread';

export const CHAT_KEY = ['chat'];
export const CONVERSATIONS_KEY = [...CHAT_KEY, 'conversations'];

export function getThreadKey(conversationId) {
  return [...CHAT_KEY, 'thread', conversationId];
}

/**
 * Applies the idempotent `update` to a query's data, if it has any. A response in flight can
 * predate the change, so `update` is applied to that too.
 */
async function patchQuery(queryClient, queryKey, update) {
  const applyUpdate = () =>
    queryClient.setQueryData(queryKey, data => data && update(data));
  applyUpdate();
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query && query.state.fetchStatus !== 'idle') {
    // Joins the running fetch, whose observers show its failure.
    await query.fetch().then(applyUpdate, () => {});
  }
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
    patchQuery(queryClient, getThreadKey(id), thread =>
      applyMessages(thread, threadMessages),
    );
  }
  await patchQuery(queryClient, CONVERSATIONS_KEY, conversations =>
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
