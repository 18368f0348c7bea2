import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, BottomSheet, Button, PersonRow } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useEventTime } from '../../../hooks/useEvent';
import { useReportMessage } from '../../../hooks/useModeration';
import { getAuthorName, getPlaceholder } from '../messageText';
import { DeleteMessageButton } from './DeleteMessageButton';
import { MessageQuote } from './MessageQuote';
import { PersonActions } from './PersonActions';

const REPORT_REASONS = ['spam', 'harassment', 'misleading', 'other'];

/** The options for one message. Reporting is a second step of the same sheet. */
export function MessageSheet({ message, onClose }) {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <BottomSheet
      title={isReporting ? t('chat.reportTitle') : undefined}
      onClose={onClose}
    >
      {isReporting ? (
        <ReportReasons messageId={message.id} onDone={onClose} />
      ) : (
        <MessageOptions
          message={message}
          onReport={() => setIsReporting(true)}
          onDone={onClose}
        />
      )}
    </BottomSheet>
  );
}

function MessageOptions({ message, onReport, onDone }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { format } = useEventTime();
  const { author } = message;
  const isOwn = author?.id === user.id;
  const buttons = (
    <>
      {!isOwn && (
        <Button
          variant="secondary"
          icon="flag-outline"
          label={t('chat.report')}
          onPress={onReport}
        />
      )}
      {user.role === 'organizer' && (
        <DeleteMessageButton
          messageId={message.id}
          label={t('chat.moderation.deleteMessage')}
          onDeleted={onDone}
        />
      )}
    </>
  );
  return (
    <>
      <PersonRow
        person={author ?? { name: getAuthorName(message) }}
        subtitle={format(message.createdAt, 'ddd D MMM, HH:mm')}
        avatarSize={40}
      />
      <MessageQuote
        text={getPlaceholder(message) ?? message.text}
        numberOfLines={6}
      />
      {author && !isOwn ? (
        <PersonActions person={author} onDone={onDone}>
          {buttons}
        </PersonActions>
      ) : (
        buttons
      )}
    </>
  );
}

function ReportReasons({ messageId, onDone }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const report = useReportMessage(() => {
    showToast(t('chat.reported'));
    onDone();
  });
  return (
    <>
      <AppText variant="bodySmall">{t('chat.reportBody')}</AppText>
      {REPORT_REASONS.map(reason => (
        <Button
          key={reason}
          variant="secondary"
          label={t(`chat.reasons.${reason}`)}
          disabled={report.isPending}
          isBusy={report.isPending && report.variables.reason === reason}
          onPress={() => report.mutate({ messageId, reason })}
        />
      ))}
    </>
  );
}
