import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../contexts/AuthContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { deleteAccount } from '../services/meApi';
import { getTargetKey } from '../utils/leadEntries';
import { useLeadQueue } from './useLeadQueue';

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { clearLogin } = useAuth();
  const { showToast } = useFeedback();
  const leadQueue = useLeadQueue();
  return useMutation({
    mutationFn: deleteAccount,
    // Runs even if the socket's revocation has already unmounted the screen.
    async onSuccess() {
      showToast(t('me.deleteAccount.done'));
      await clearLogin();
      // Sign-out keeps unsynced leads for the next sign-in, which cannot happen now.
      for (const { target } of leadQueue.operationsStore.getValue()) {
        await leadQueue.discardTarget(getTargetKey(target));
      }
    },
  });
}
