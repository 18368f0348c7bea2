import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useSocket } from '../contexts/SocketContext';
import { sendMessage } from '../services/chatApi';
import { storeMessages } from '../services/chatCache';
import { createMessageDraft } from '../services/messageDraft';
import { useCurrentUser } from './useAccount';
import { invalidateConversation } from './useChat';

// Each login has its own query client, so drafts outlive their screen but not a sign-out.
const draftsByClient = new WeakMap();

function useDraftStore(conversationId) {
  const queryClient = useQueryClient();
  if (!draftsByClient.has(queryClient)) {
    draftsByClient.set(queryClient, {});
  }
  const drafts = draftsByClient.get(queryClient);
  drafts[conversationId] ??= createMessageDraft();
  return drafts[conversationId];
}

function useDraftField(draft, name) {
  return useSyncExternalStore(draft.subscribe, () => draft.getValue()[name]);
}

/** Returns the draft's state, with `setText(text)` and `send()`. */
export function useMessageDraft(conversationId) {
  const queryClient = useQueryClient();
  const socket = useSocket();
  const user = useCurrentUser();
  const draft = useDraftStore(conversationId);
  const state = useSyncExternalStore(draft.subscribe, draft.getValue);

  async function deliverMessage(attempt) {
    try {
      const message = await sendMessage(socket, { ...attempt, conversationId });
      storeMessages(queryClient, [message], user.id);
    } catch (error) {
      if (error.status === 403) {
        invalidateConversation(queryClient);
      }
      throw error;
    }
  }

  return {
    ...state,
    setText: draft.setText,
    send: () => draft.submit(deliverMessage),
  };
}

/**
 * Returns the `{id, text}` being sent, or null. An attempt that shows up in `messages` was
 * stored, even if its acknowledgement was lost.
 */
export function useOutgoingMessage(conversationId, messages) {
  const draft = useDraftStore(conversationId);
  const attempt = useDraftField(draft, 'attempt');
  const isSending = useDraftField(draft, 'isSending');
  const isStored = messages.some(message => message.id === attempt?.id);

  useEffect(() => {
    if (isStored) {
      draft.confirmDelivery(attempt.id);
    }
  }, [draft, attempt, isStored]);

  return isSending && !isStored ? attempt : null;
}
