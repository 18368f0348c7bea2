import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';

/** A row that asks before it acts. `textKey` holds `label`, `title`, `body`, `confirm` and `keep`. */
export function ConfirmedRow({ textKey, icon, isDestructive, onConfirm }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();

  async function confirmAction() {
    const isConfirmed = await requestConfirmation({
      title: t(`${textKey}.title`),
      body: t(`${textKey}.body`),
      confirmLabel: t(`${textKey}.confirm`),
      cancelLabel: t([`${textKey}.keep`, 'common.cancel']),
      isDestructive,
    });
    if (isConfirmed) {
      onConfirm();
    }
  }

  return (
    <ListRow
      icon={icon}
      label={t(`${textKey}.label`)}
      isDestructive={isDestructive}
      onPress={confirmAction}
    />
  );
}
