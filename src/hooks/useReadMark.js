import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { saveReadMark } from '../services/chatApi';
import { CONVERSATIONS_KEY } from '../services/chatCache';
import { applyReadMark } from '../utils/conversations';

function useIsScreenVisible() {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return isScreenFocused && isAppFocused;
}

/**
 * Marks the conversation `summary` as read up to `sequence` while the screen is visible.
 *
 * The cache follows each message. The server is told when the screen is left or the app goes
 * to the background, so a message in General causes no request from its readers.
 */
export function useReadMark(summary, sequence) {
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const unsavedSequence = useRef(null);
  const conversationId = summary?.id;
  const hasUnread = sequence > summary?.lastReadSequence;

  useEffect(() => {
    if (isVisible && hasUnread) {
      unsavedSequence.current = sequence;
      queryClient.setQueryData(CONVERSATIONS_KEY, conversations =>
        applyReadMark(conversations, conversationId, sequence),
      );
    }
  }, [queryClient, conversationId, sequence, isVisible, hasUnread]);

  useEffect(
    () => () => {
      if (unsavedSequence.current !== null) {
        // After a failure, the messages count as unread again at the next app start.
        saveReadMark(conversationId, unsavedSequence.current).catch(() => {});
        unsavedSequence.current = null;
      }
    },
    [conversationId, isVisible],
  );
}
