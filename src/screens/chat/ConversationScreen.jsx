import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  EmptyState,
  Header,
  IconButton,
  PersonRow,
  QueryView,
  Screen,
} from '../../components';
import { useConversation, useConversations } from '../../hooks/useChat';
import { colors, spacing, tones } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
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
    return (
      <Screen
        header={<Header title={t('chat.message')} />}
        offlineMessage={t('common.offline')}
      >
        <UnavailableConversation query={query} />
      </Screen>
    );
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
  if (query.error?.status !== 403) {
    return <QueryView query={query} skeleton={<ThreadSkeleton />} isPadded />;
  }
  return (
    <View style={styles.refusal}>
      <EmptyState
        icon="lock-closed-outline"
        tone={tones.neutral}
        title={t('chat.closedTitle')}
        body={getErrorMessage(query.error)}
        action={
          query.error.code === 'sender_not_networking' && {
            label: t('chat.editProfile'),
            onPress: () => navigation.navigate('EditProfile'),
          }
        }
      />
    </View>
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

const styles = StyleSheet.create({
  refusal: { padding: spacing.gutter },
});
