import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { useAuth } from '../../../contexts/AuthContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useUnsyncedLeadCount } from '../../../hooks/useLeadQueue';
import { tones } from '../../../theme';

export function AccountMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signOut } = useAuth();
  const { requestConfirmation } = useFeedback();
  const { email } = useCurrentUser();
  const unsyncedCount = useUnsyncedLeadCount();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('me.signOut.title'),
      body: unsyncedCount
        ? t('me.signOut.unsyncedBody', { count: unsyncedCount })
        : t('me.signOut.body'),
      confirmLabel: t('common.signOut'),
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ListGroup title={t('me.menu.account')}>
      <ListRow
        icon="log-out-outline"
        tone={tones.neutral}
        label={t('common.signOut')}
        hint={email}
        onPress={confirmSignOut}
      />
      <ListRow
        icon="trash-outline"
        label={t('me.deleteAccount.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
