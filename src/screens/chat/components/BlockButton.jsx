import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useBlockedUserIds, useSaveBlock } from '../../../hooks/useChat';

/** Blocks `person` after a confirmation, or unblocks them, and then calls `onSaved`. */
export function BlockButton({ person, onSaved, ...buttonProps }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const isBlocked = useBlockedUserIds().has(person.id);
  const { name } = person;
  const saveBlock = useSaveBlock(() => {
    showToast(
      isBlocked ? t('chat.unblocked', { name }) : t('chat.blocked', { name }),
    );
    onSaved?.();
  });

  async function toggleBlock() {
    const isConfirmed =
      isBlocked ||
      (await requestConfirmation({
        title: t('chat.blockTitle', { name }),
        body: t('chat.blockBody'),
        confirmLabel: t('chat.block'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      saveBlock.mutate({ userId: person.id, isBlocked: !isBlocked });
    }
  }

  return (
    <Button
      variant={isBlocked ? 'text' : 'dangerText'}
      icon={isBlocked ? undefined : 'ban-outline'}
      label={isBlocked ? t('chat.unblock') : t('chat.block')}
      aria-label={
        isBlocked
          ? t('chat.unblockPerson', { name })
          : t('chat.blockPerson', { name })
      }
      isBusy={saveBlock.isPending}
      onPress={toggleBlock}
      {...buttonProps}
    />
  );
}
