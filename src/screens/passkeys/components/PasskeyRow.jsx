import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useEventTime } from '../../../hooks/useEvent';
import { useRemovePasskey } from '../../../hooks/usePasskeys';
import { tones } from '../../../theme';

const DATE_PATTERN = 'D MMM, HH:mm';

export function PasskeyRow({ passkey }) {
  const { t } = useTranslation();
  const { format } = useEventTime();
  const { requestConfirmation } = useFeedback();
  const removePasskey = useRemovePasskey();
  const name = passkey.providerName ?? t('passkeys.unnamed');
  const details = [
    t('passkeys.addedOn', { date: format(passkey.createdAt, DATE_PATTERN) }),
    passkey.lastUsedAt
      ? t('passkeys.lastUsed', {
          date: format(passkey.lastUsedAt, DATE_PATTERN),
        })
      : t('passkeys.neverUsed'),
  ];

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.removeTitle'),
      body: t('passkeys.removeBody'),
      confirmLabel: t('passkeys.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removePasskey.mutate(passkey.id);
    }
  }

  return (
    <ListRow
      icon="key-outline"
      label={name}
      hint={details.join('\n')}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('passkeys.removeLabel', { name })}
          color={tones.danger.color}
          disabled={removePasskey.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
