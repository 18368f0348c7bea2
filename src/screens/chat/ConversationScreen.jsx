import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Header,
  IconButton,
  PersonRow,
  RefusableQueryView,
  Screen,
  ScrollScreen,
} from '../../components';
import { useConversation, useConversations } from '../../hooks/useChat';
import { colors } from '../../theme';
import { ClosedNotice } from './components/ClosedNotice';
import { ConversationRow } from './components/ConversationRow';
import { MessageComposer } from './components/MessageComposer';
import { PersonActions } from './components/PersonActions';
import { Thread } from './components/Thread';
import { ThreadSkeleton } from './components/ThreadSkeleton';

/** `route.params` holds a `conversationId`, or the `userId` of the other person. */
export function ConversationScreen({ route }) {
  const { t } = useTranslation();
  const { conversationId, userId } = route.params;
  const query = useConversation({ conversationId, userId });
  const summary = useConversations().data?.find(({ id, otherPerson }) =>
    conversationId ? id === conversationId : otherPerson?.id === userId,
  );
  // With the list's entry, the thread loads without waiting for `query`.
  const conversation = query.data ?? summary;

  if (!conversation) {
    return <UnavailableConversation query={query} />;
  }
  return (
    <Screen
      key={conversation.id}
      header={<ConversationHeader conversation={conversation} />}
      offlineMessage={t('common.offline')}
      footer={
        conversation.closedReason ? (
          <ClosedNotice conversation={conversation} />
        ) : (
          <MessageComposer conversationId={conversation.id} />
        )
      }
    >
      <Thread conversation={conversation} summary={summary} />
    </Screen>
  );
}

function UnavailableConversation({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editProfileAction = {
    label: t('chat.editProfile'),
    onPress: () => navigation.navigate('EditProfile'),
  };
  return (
    <ScrollScreen
      header={<Header title={t('chat.message')} />}
      offlineMessage={t('common.offline')}
    >
      <RefusableQueryView
        query={query}
        skeleton={<ThreadSkeleton />}
        refusalTitle={t('chat.closedTitle')}
        refusalAction={
          query.error?.code === 'sender_not_networking'
            ? editProfileAction
            : undefined
        }
      />
    </ScrollScreen>
  );
}

function ConversationHeader({ conversation }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { otherPerson, closedReason } = conversation;
  const hasOptions = otherPerson && closedReason !== 'recipient_deleted';
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Header
        action={
          hasOptions && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('chat.conversationOptions')}
              color={colors.text}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      >
        <ConversationRow
          conversation={conversation}
          avatarSize={36}
          nameVariant="header"
        />
      </Header>
      {isSheetOpen && (
        <BottomSheet onClose={closeSheet}>
          <PersonRow person={otherPerson} />
          <PersonActions person={otherPerson} onDone={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
