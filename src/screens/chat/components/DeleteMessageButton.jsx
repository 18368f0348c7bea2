import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useDeleteMessage } from '../../../hooks/useModeration';

/** Lets an organizer delete a message after a confirmation, and then calls `onDeleted`. */
export function DeleteMessageButton({ messageId, onDeleted, ...buttonProps }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const deleteMessage = useDeleteMessage(() => {
    showToast(t('chat.moderation.deleted'));
    onDeleted?.();
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('chat.moderation.deleteTitle'),
      body: t('chat.moderation.deleteBody'),
      confirmLabel: t('chat.moderation.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMessage.mutate(messageId);
    }
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      isBusy={deleteMessage.isPending}
      onPress={confirmDeletion}
      {...buttonProps}
    />
  );
}
