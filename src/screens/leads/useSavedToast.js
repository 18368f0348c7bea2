import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useIsOnline, useIsServerReachable } from '../../hooks/useConnectivity';

/** Returns a function that confirms a save, and says so if the upload has to wait. */
export function useSavedToast() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  return () =>
    showToast(
      isOnline && isServerReachable
        ? t('leads.sheet.saved')
        : t('leads.sheet.savedLocally'),
    );
}
