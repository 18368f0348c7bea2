import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchMessageChanges, fetchMessagePage } from '../services/chatApi';
import { getThreadKey } from '../services/chatCache';
import { INLINE_ERRORS } from '../services/queryClient';
import { applyChanges, applyOlderPage, createThread } from '../utils/thread';

// Workers deliver out of order, so a missing revision usually arrives within this time.
const MIN_GAP_TIMEOUT_MS = 3000;

/** Loads the latest page at first, and after that only what has changed. */
async function fetchThread(queryClient, conversationId) {
  const getThread = () =>
    queryClient.getQueryData(getThreadKey(conversationId));
  if (!getThread()) {
    return createThread(await fetchMessagePage(conversationId));
  }
  const changes = await fetchMessageChanges(
    conversationId,
    getThread().revision,
  );
  return applyChanges(getThread(), changes);
}

/** Returns the query for a conversation's thread, as described in utils/thread.js. */
export function useThread(conversationId) {
  const query = useQuery({
    queryKey: getThreadKey(conversationId),
    queryFn: ({ client }) => fetchThread(client, conversationId),
    staleTime: 0,
    // The updates keep unchanged messages identical, and a deep comparison by index would not.
    structuralSharing: false,
    meta: { hasOwnCatchUp: true },
  });

  const { data: thread, refetch } = query;
  const revisionBeforeGap = thread?.laterRevisions.length
    ? thread.revision
    : null;
  useEffect(() => {
    if (revisionBeforeGap === null) {
      return undefined;
    }
    const timer = setInterval(
      () => refetch({ cancelRefetch: false }),
      MIN_GAP_TIMEOUT_MS * (1 + Math.random()),
    );
    return () => clearInterval(timer);
  }, [revisionBeforeGap, refetch]);

  return query;
}

/** Returns the mutation that loads the page before the given sequence. */
export function useLoadOlderMessages(conversationId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sequence => fetchMessagePage(conversationId, sequence),
    onSuccess: ({ messages }) =>
      queryClient.setQueryData(
        getThreadKey(conversationId),
        thread => thread && applyOlderPage(thread, messages),
      ),
    ...INLINE_ERRORS,
  });
}
