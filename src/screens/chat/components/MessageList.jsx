import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Column, IconButton } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useBlockedUserIds } from '../../../hooks/useChat';
import { useLoadOlderMessages } from '../../../hooks/useThread';
import { shadows, spacing } from '../../../theme';
import { isGeneral } from '../../../utils/conversations';
import { getPlaceholder } from '../messageText';
import { MessageRow } from './MessageRow';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  // In a busy channel an animation ends too late, and the list stops following.
  animateAutoScrollToBottom: false,
};

const getMessageId = message => message.id;

function scrollToLatest(listRef) {
  listRef.current?.scrollToEnd({ animated: false });
}

export function MessageList({
  conversation,
  messages,
  firstSequence,
  firstUnreadSequence,
  onSelect,
}) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  const loadOlder = useLoadOlderMessages(conversation.id);
  const listRef = useRef(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const isChannel = isGeneral(conversation);
  const { isPending } = messages.at(-1);

  useEffect(() => {
    if (isPending) {
      scrollToLatest(listRef);
    }
  }, [isPending]);

  function loadOlderMessages() {
    if (firstSequence > 1 && !loadOlder.isPending) {
      loadOlder.mutate(firstSequence);
    }
  }

  // The keyboard and a growing composer shrink the list.
  function keepLatestInView() {
    if (!isScrolledUp) {
      scrollToLatest(listRef);
    }
  }

  function trackScroll({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const hiddenHeight =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledUp(hiddenHeight > layoutMeasurement.height / 2);
  }

  return (
    <Column fills onLayout={keepLatestInView}>
      <FlashList
        ref={listRef}
        data={messages}
        keyExtractor={getMessageId}
        getItemType={({ author }) => (author?.id === user.id ? 'own' : 'other')}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            previousMessage={messages[index - 1]}
            placeholder={getPlaceholder(
              item,
              isChannel ? blockedUserIds : null,
            )}
            isOwn={item.author?.id === user.id}
            isFirstUnread={item.sequence === firstUnreadSequence}
            showsAuthor={isChannel}
            onSelect={onSelect}
          />
        )}
        ListHeaderComponent={
          firstSequence > 1 ? (
            <HistoryStatus
              hasFailed={loadOlder.isError}
              onRetry={loadOlderMessages}
            />
          ) : null
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        onStartReachedThreshold={0.5}
        onStartReached={loadOlderMessages}
        onScroll={trackScroll}
      />
      {isScrolledUp && (
        <IconButton
          isOutlined
          icon="arrow-down"
          label={t('chat.jumpToLatest')}
          style={styles.jumpButton}
          onPress={() => scrollToLatest(listRef)}
        />
      )}
    </Column>
  );
}

function HistoryStatus({ hasFailed, onRetry }) {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View style={styles.historyStatus}>
      {hasFailed ? (
        <Button
          isCompact
          variant="text"
          icon="refresh"
          label={t('chat.loadOlder')}
          onPress={onRetry}
        />
      ) : (
        <ActivityIndicator
          color={accent.color}
          aria-label={t('common.loading')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  historyStatus: { minHeight: 52, justifyContent: 'center' },
  jumpButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    boxShadow: shadows.floating,
  },
});
