import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Column, Row, Tag } from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { spacing, tones } from '../../../theme';
import { getAuthorName } from '../messageText';
import { MessageBubble } from './MessageBubble';
import { DaySeparator, UnreadSeparator } from './ThreadSeparators';

const AVATAR_SIZE = 30;

/** One message, with the separators above it. Memoized, because every batch renders the list. */
export const MessageRow = memo(function MessageRowContent({
  message,
  previousMessage,
  placeholder,
  isOwn,
  isFirstUnread,
  showsAuthor,
  onSelect,
}) {
  const { t } = useTranslation();
  const { getDate, formatTime } = useEventTime();
  const isFirstOfDay =
    !previousMessage ||
    getDate(previousMessage.createdAt) !== getDate(message.createdAt);
  const time = formatTime(message.createdAt);
  const bubble = (
    <MessageBubble
      message={message}
      placeholder={placeholder}
      isOwn={isOwn}
      onPress={() => onSelect(message.id)}
    />
  );

  return (
    <Column gap="md" style={styles.row}>
      {isFirstOfDay && <DaySeparator instant={message.createdAt} />}
      {isFirstUnread && <UnreadSeparator />}
      {showsAuthor && !isOwn ? (
        <AttributedMessage message={message} time={time}>
          {bubble}
        </AttributedMessage>
      ) : (
        <Column gap="xs" style={isOwn ? styles.own : styles.other}>
          {bubble}
          <AppText variant="caption">
            {message.isPending ? t('chat.sending') : time}
          </AppText>
        </Column>
      )}
    </Column>
  );
});

function AttributedMessage({ message, time, children }) {
  const { t } = useTranslation();
  const name = getAuthorName(message);
  return (
    <Row style={styles.other}>
      <View style={styles.avatar}>
        <Avatar person={message.author ?? { name }} size={AVATAR_SIZE} />
      </View>
      <Column fills gap="xs" style={styles.attributedContent}>
        <Row gap="xs" style={styles.byline}>
          <AppText variant="secondaryStrong" numberOfLines={1}>
            {name}
          </AppText>
          {message.author?.role === 'organizer' && (
            <Tag label={t('common.roles.organizer')} tone={tones.blue} />
          )}
          <AppText variant="caption" style={styles.time}>
            · {time}
          </AppText>
        </Row>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  own: { alignItems: 'flex-end', paddingLeft: 56 },
  other: { alignItems: 'flex-start', paddingRight: 32 },
  avatar: { paddingTop: 22 },
  attributedContent: { alignItems: 'flex-start' },
  byline: { maxWidth: '100%', paddingLeft: spacing.xs },
  time: { flexShrink: 0 },
});
