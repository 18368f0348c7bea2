import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, QueryView } from '../../../components';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useOutgoingMessage } from '../../../hooks/useMessageDraft';
import { useReadMark } from '../../../hooks/useReadMark';
import { useThread } from '../../../hooks/useThread';
import { getNow } from '../../../services/clock';
import { spacing } from '../../../theme';
import { getUnreadCount } from '../../../utils/conversations';
import { getFirstName } from '../../../utils/text';
import { listLoadedMessages } from '../../../utils/thread';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';
import { ThreadSkeleton } from './ThreadSkeleton';

/** `summary` is the conversation's entry in the list, which it lacks until its first message. */
export function Thread({ conversation, summary }) {
  const query = useThread(conversation.id);
  const [firstUnreadSequence] = useState(() =>
    summary && getUnreadCount(summary) ? summary.lastReadSequence + 1 : null,
  );
  useReadMark(summary, query.data?.messages.at(-1)?.sequence);
  return (
    <QueryView query={query} skeleton={<ThreadSkeleton />} isPadded>
      {thread => (
        <LoadedThread
          conversation={conversation}
          thread={thread}
          firstUnreadSequence={firstUnreadSequence}
        />
      )}
    </QueryView>
  );
}

function LoadedThread({ conversation, thread, firstUnreadSequence }) {
  const user = useCurrentUser();
  const [selectedId, setSelectedId] = useState(null);
  const outgoing = useOutgoingMessage(conversation.id, thread.messages);
  const messages = useMemo(() => {
    const loadedMessages = listLoadedMessages(thread);
    const pendingFields = { author: user, status: 'visible', isPending: true };
    return outgoing
      ? [
          ...loadedMessages,
          { ...outgoing, ...pendingFields, createdAt: getNow() },
        ]
      : loadedMessages;
  }, [thread, outgoing, user]);
  const selectedMessage = messages.find(({ id }) => id === selectedId);

  if (messages.length === 0) {
    return <EmptyThread otherPerson={conversation.otherPerson} />;
  }
  return (
    <>
      <MessageList
        conversation={conversation}
        messages={messages}
        firstSequence={thread.firstSequence}
        firstUnreadSequence={firstUnreadSequence}
        onSelect={setSelectedId}
      />
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

function EmptyThread({ otherPerson }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      {otherPerson ? (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('chat.emptyDirectTitle', {
            name: getFirstName(otherPerson.name),
          })}
          body={t('chat.emptyDirectBody')}
        />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.emptyGeneralTitle')}
          body={t('chat.emptyGeneralBody')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
