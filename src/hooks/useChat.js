import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import * as chatApi from '../services/chatApi';
import { CONVERSATIONS_KEY } from '../services/chatCache';
import {
  applyReadMark,
  getUnreadCount,
  isGeneral,
} from '../utils/conversations';

const conversationsQuery = {
  queryKey: CONVERSATIONS_KEY,
  async queryFn({ client, queryKey }) {
    const conversations = await chatApi.fetchConversations();
    // The phone's read marks can be ahead of the server's.
    return (client.getQueryData(queryKey) ?? []).reduce(
      (updated, { id, lastReadSequence }) =>
        applyReadMark(updated, id, lastReadSequence),
      conversations,
    );
  },
  // Socket events keep it current; see ChatSync.
  staleTime: Infinity,
  meta: { hasOwnCatchUp: true },
};

const blockedPeopleQuery = {
  queryKey: ['blockedPeople'],
  queryFn: chatApi.fetchBlockedPeople,
  staleTime: Infinity,
};

export function useConversations() {
  return useQuery(conversationsQuery);
}

function countUnreadDirectMessages(conversations) {
  return conversations
    .filter(conversation => !isGeneral(conversation))
    .reduce((count, conversation) => count + getUnreadCount(conversation), 0);
}

/** Counts unread direct messages. General is left out: its volume would hide them. */
export function useUnreadMessageCount() {
  const query = useQuery({
    ...conversationsQuery,
    select: countUnreadDirectMessages,
  });
  return query.data ?? 0;
}

/** Returns the query for the conversation `conversationId`, or for the direct one with `userId`. */
export function useConversation({ conversationId, userId }) {
  return useQuery({
    queryKey: ['conversation', conversationId, userId],
    queryFn: () =>
      conversationId
        ? chatApi.fetchConversation(conversationId)
        : chatApi.openDirectConversation(userId),
    staleTime: 0,
  });
}

/** Refetches the open conversation, whose `closedReason` may have changed. */
export function invalidateConversation(queryClient) {
  return queryClient.invalidateQueries({ queryKey: ['conversation'] });
}

export function useBlockedPeople() {
  return useQuery(blockedPeopleQuery);
}

/** Returns the Set of ids that the user has blocked. */
export function useBlockedUserIds() {
  const { data: people } = useBlockedPeople();
  return useMemo(() => new Set(people?.map(person => person.id)), [people]);
}

/** Refetches the blocks, and whatever they restrict: matches, profiles and conversations. */
export function invalidateBlocks(queryClient) {
  return queryClient.invalidateQueries(
    { predicate: ({ meta }) => !meta?.hasOwnCatchUp && !meta?.isPersisted },
    { cancelRefetch: false },
  );
}

/** Returns the mutation of `{userId, isBlocked}`, which calls `onSaved` on success. */
export function useSaveBlock(onSaved) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ userId, isBlocked }) => chatApi.saveBlock(userId, isBlocked),
    onSuccess() {
      onSaved();
      return invalidateBlocks(queryClient);
    },
  });
}
