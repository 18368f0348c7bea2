import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useCaptureTime } from '../../../hooks/useCaptureTime';
import { useWithdrawContact } from '../../../hooks/useContactHolders';
import { ExhibitorLogo } from '../../expo/components/ExhibitorLogo';

export function ContactHolderRow({ holder }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const formatCaptureTime = useCaptureTime();
  const withdrawContact = useWithdrawContact();
  const { exhibitor, capturedAt, selfSharedAt, isWithdrawn } = holder;
  const { name } = exhibitor;

  function describeHolder() {
    if (isWithdrawn) {
      return t('leads.card.withdrawn');
    }
    return selfSharedAt
      ? t('leads.card.selfShared', { time: formatCaptureTime(selfSharedAt) })
      : t('leads.card.scanned', { time: formatCaptureTime(capturedAt) });
  }

  async function confirmWithdrawal() {
    const isConfirmed = await requestConfirmation({
      title: t('leads.card.withdrawTitle', { name }),
      body: t('leads.card.withdrawBody'),
      confirmLabel: t('leads.card.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawContact.mutate(exhibitor.id, {
        onSuccess: () => showToast(t('leads.card.withdrawDone', { name })),
      });
    }
  }

  return (
    <ListRow
      leading={<ExhibitorLogo exhibitor={exhibitor} size={40} />}
      label={name}
      hint={describeHolder()}
      trailing={
        !isWithdrawn && (
          <Button
            isCompact
            variant="dangerText"
            label={t('leads.card.withdraw')}
            aria-label={t('leads.card.withdrawFrom', { name })}
            isBusy={withdrawContact.isPending}
            onPress={confirmWithdrawal}
          />
        )
      }
    />
  );
}
