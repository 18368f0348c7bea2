import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  PersonRow,
  Row,
  Tag,
} from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useEventTime } from '../../../hooks/useEvent';
import { useRestoreMessage } from '../../../hooks/useModeration';
import { useSuspendParticipant } from '../../../hooks/useParticipants';
import { tones } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getAuthorName } from '../messageText';
import { DeleteMessageButton } from './DeleteMessageButton';
import { MessageQuote } from './MessageQuote';

export function ReportedMessageCard({ message }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { format } = useEventTime();
  const { showToast } = useFeedback();
  const restore = useRestoreMessage(() =>
    showToast(t('chat.moderation.restored')),
  );
  const { author, isAuthorSuspended } = message;
  const isHidden = message.status === 'hidden';

  return (
    <Card gap="md">
      <PersonRow
        person={author ?? { name: getAuthorName(message) }}
        avatarSize={40}
        subtitle={joinDetails(
          message.conversationType === 'general'
            ? t('chat.general')
            : t('chat.moderation.directMessage'),
          format(message.createdAt, 'ddd HH:mm'),
        )}
      />
      <MessageQuote text={message.text} />
      <Row wraps>
        <Tag
          icon="flag"
          tone={tones.danger}
          label={t('chat.moderation.reportCount', {
            count: message.reportCount,
          })}
        />
        <Tag
          icon={isHidden ? 'eye-off' : 'eye'}
          tone={isHidden ? tones.neutral : tones.pending}
          label={
            isHidden
              ? t('chat.moderation.hidden')
              : t('chat.moderation.visible')
          }
        />
        {isAuthorSuspended && (
          <Tag
            tone={tones.neutral}
            label={t('chat.moderation.authorSuspended')}
          />
        )}
      </Row>
      <AppText variant="secondary">
        {joinDetails(
          ...message.reasons.map(reason => t(`chat.reasons.${reason}`)),
        )}
      </AppText>
      <Row>
        <Button
          fills
          isCompact
          variant="secondary"
          icon="checkmark"
          label={
            isHidden ? t('chat.moderation.restore') : t('chat.moderation.keep')
          }
          isBusy={restore.isPending}
          onPress={() => restore.mutate(message.id)}
        />
        <DeleteMessageButton
          fills
          isCompact
          messageId={message.id}
          label={t('chat.moderation.delete')}
        />
      </Row>
      {author && author.id !== user.id && !isAuthorSuspended && (
        <SuspendButton author={author} />
      )}
    </Card>
  );
}

function SuspendButton({ author: { id, name } }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const suspend = useSuspendParticipant();

  async function confirmSuspension() {
    const isConfirmed = await requestConfirmation({
      title: t('chat.moderation.suspendTitle', { name }),
      body: t('chat.moderation.suspendBody'),
      confirmLabel: t('chat.moderation.suspend'),
      isDestructive: true,
    });
    if (isConfirmed) {
      suspend.mutate(id, {
        onSuccess: () => showToast(t('chat.moderation.suspended', { name })),
      });
    }
  }

  return (
    <Button
      isCompact
      variant="dangerText"
      icon="ban-outline"
      label={t('chat.moderation.suspendAuthor')}
      isBusy={suspend.isPending}
      onPress={confirmSuspension}
    />
  );
}
