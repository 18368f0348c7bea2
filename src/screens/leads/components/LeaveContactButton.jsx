import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useCurrentUser } from '../../../hooks/useAccount';
import {
  useContactHolders,
  useShareContact,
} from '../../../hooks/useContactHolders';

/** Shares the user's contact with `exhibitor`, after saying what that includes. Null for its own staff. */
export function LeaveContactButton({ exhibitor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useFeedback();
  const user = useCurrentUser();
  const { data: holders } = useContactHolders();
  const shareContact = useShareContact();
  const holder = holders?.find(other => other.exhibitor.id === exhibitor.id);

  async function confirmSharing() {
    const { name } = exhibitor;
    const isConfirmed = await requestConfirmation({
      title: t('leads.contact.leaveTitle', { name }),
      body: t('leads.contact.leaveBody', { email: user.email }),
      confirmLabel: t('leads.contact.leaveConfirm'),
    });
    if (isConfirmed) {
      shareContact.mutate(exhibitor.id, {
        onSuccess: () => showToast(t('leads.contact.left', { name })),
      });
    }
  }

  if (user.exhibitorId === exhibitor.id) {
    return null;
  }
  return holder?.selfSharedAt && !holder.isWithdrawn ? (
    <Button
      variant="secondary"
      icon="checkmark-circle"
      label={t('leads.contact.manage')}
      onPress={() => navigation.navigate('MyQrCard')}
    />
  ) : (
    <Button
      icon="id-card-outline"
      label={t('leads.contact.leave')}
      isBusy={shareContact.isPending}
      onPress={confirmSharing}
    />
  );
}
