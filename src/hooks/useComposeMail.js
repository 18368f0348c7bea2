import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useFeedback } from '../contexts/FeedbackContext';

/** Returns `composeMail(email)`, which opens the phone's mail app or says that there is none. */
export function useComposeMail() {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  return function composeMail(email) {
    // An address may contain "?" and "&", which would start header fields.
    const recipient = email.split('@').map(encodeURIComponent).join('@');
    Linking.openURL(`mailto:${recipient}`).catch(() =>
      showToast(t('common.noMailApp', { email }), 'warning'),
    );
  };
}
