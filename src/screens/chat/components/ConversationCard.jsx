import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, CountBadge } from '../../../components';
import { useAccent } from '../../../contexts/AccentContext';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useBlockedUserIds } from '../../../hooks/useChat';
import { useEventTime } from '../../../hooks/useEvent';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme';
import { getUnreadCount, isGeneral } from '../../../utils/conversations';
import { getFirstName, joinDetails } from '../../../utils/text';
import { getAuthorName, getExcerpt, getPlaceholder } from '../messageText';
import { ConversationRow } from './ConversationRow';

function usePreview(conversation) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  const { lastMessage } = conversation;
  if (!lastMessage) {
    return t('chat.emptyGeneralTitle');
  }
  const placeholder = getPlaceholder(lastMessage, blockedUserIds);
  if (placeholder) {
    return placeholder;
  }
  const text = getExcerpt(lastMessage.text);
  if (lastMessage.author?.id === user.id) {
    return t('chat.preview', { name: t('chat.you'), text });
  }
  const name = lastMessage.author
    ? getFirstName(lastMessage.author.name)
    : getAuthorName(lastMessage);
  return isGeneral(conversation) ? t('chat.preview', { name, text }) : text;
}

function useTimeLabel(message) {
  const { format, formatTime, getDate } = useEventTime();
  const now = useNow();
  if (!message) {
    return '';
  }
  return getDate(message.createdAt) === getDate(now)
    ? formatTime(message.createdAt)
    : format(message.createdAt, 'D MMM');
}

export function ConversationCard({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accent = useAccent();
  const preview = usePreview(conversation);
  const timeLabel = useTimeLabel(conversation.lastMessage);
  const count = getUnreadCount(conversation);

  return (
    <Card
      aria-label={joinDetails(
        conversation.otherPerson?.name ?? t('chat.general'),
        count && t('chat.unreadCount', { count }),
        preview,
        timeLabel,
      )}
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: conversation.id })
      }
    >
      <ConversationRow
        conversation={conversation}
        avatarSize={50}
        trailing={
          <Column gap="sm" style={styles.status}>
            <AppText
              variant={count ? 'label' : 'caption'}
              color={count > 0 && accent.color}
            >
              {timeLabel}
            </AppText>
            <CountBadge count={count} color={accent.color} />
          </Column>
        }
      >
        <AppText
          variant={count ? 'secondaryStrong' : 'secondary'}
          numberOfLines={1}
          style={styles.preview}
        >
          {preview}
        </AppText>
      </ConversationRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'stretch', alignItems: 'flex-end', paddingTop: 3 },
  preview: { marginTop: spacing.xs },
});
