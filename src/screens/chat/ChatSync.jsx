import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useCurrentUser } from '../../hooks/useAccount';
import { invalidateBlocks } from '../../hooks/useChat';
import { useNotificationSettings } from '../../hooks/useNotifications';
import { useCatchUp, useSocketEvent } from '../../hooks/useSocketEvent';
import { navigationRef } from '../../navigation/navigationRef';
import {
  CHAT_KEY,
  CONVERSATIONS_KEY,
  storeMessages,
} from '../../services/chatCache';
import { isGeneral } from '../../utils/conversations';
import { getExcerpt } from './messageText';

function isConversationOpen({ conversationId, author }) {
  const { name, params } = navigationRef.getCurrentRoute() ?? {};
  return (
    name === 'Conversation' &&
    (params.conversationId === conversationId || params.userId === author.id)
  );
}

/** Keeps the chat cache current, and shows a toast for each incoming direct message. */
export function ChatSync() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const { showToast } = useFeedback();
  const { data: settings } = useNotificationSettings();

  function shouldAnnounce(message) {
    const general = queryClient
      .getQueryData(CONVERSATIONS_KEY)
      ?.find(isGeneral);
    return (
      settings?.messages &&
      general &&
      message.conversationId !== general.id &&
      message.author.id !== user.id &&
      !isConversationOpen(message)
    );
  }

  useSocketEvent('message:new', messages => {
    storeMessages(queryClient, messages, user.id);
    const message = messages.at(-1);
    if (shouldAnnounce(message)) {
      const text = getExcerpt(message.text);
      showToast(t('chat.preview', { name: message.author.name, text }), 'info');
    }
  });
  useSocketEvent('message:updated', messages =>
    storeMessages(queryClient, messages, user.id),
  );
  useSocketEvent('blocks:changed', () => invalidateBlocks(queryClient));

  // Refetches the list and the open thread; any other thread catches up when it is opened.
  useCatchUp(async () => {
    // A request in flight may have been answered before the socket joined its rooms.
    await queryClient.cancelQueries({ queryKey: CHAT_KEY });
    await queryClient.invalidateQueries({ queryKey: CHAT_KEY });
  });

  return null;
}
