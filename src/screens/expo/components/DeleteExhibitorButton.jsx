import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useDeleteExhibitor } from '../../../hooks/useExpo';

/** Deletes `exhibitor` after a confirmation, and a second one that counts the leads to be lost. */
export function DeleteExhibitorButton({ exhibitor, onDeleted }) {
  const { t } = useTranslation();
  const { requestConfirmation, showError } = useFeedback();
  const deletion = useDeleteExhibitor();
  const { id: exhibitorId, name } = exhibitor;

  async function confirmAndDelete(leadCount) {
    const texts = leadCount > 0 ? 'expo.deleteWithLeads' : 'expo.delete';
    const values = { name, count: leadCount };
    const isConfirmed = await requestConfirmation({
      title: t(`${texts}.title`, values),
      body: t(`${texts}.body`, values),
      confirmLabel: t(`${texts}.confirm`, values),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deletion.mutateAsync({ exhibitorId, leadCount });
      onDeleted(t('expo.delete.done', { name }));
    } catch (error) {
      if (error.code === 'exhibitor_has_leads') {
        await confirmAndDelete(error.details.count);
      } else {
        showError(error);
      }
    }
  }

  return (
    <Button
      variant="dangerText"
      icon="trash-outline"
      label={t('expo.delete.label')}
      isBusy={deletion.isPending}
      onPress={() => confirmAndDelete(0)}
    />
  );
}
