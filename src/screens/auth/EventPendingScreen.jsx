import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen, TabHeader } from '../../components';
import { useAuth } from '../../contexts/AuthContext';

/** Shown until an organizer has entered the event details. */
export function EventPendingScreen() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  return (
    <ScrollScreen header={<TabHeader title={t('common.appName')} />}>
      <EmptyState
        icon="hourglass-outline"
        title={t('auth.eventPendingTitle')}
        body={t('auth.eventPendingBody')}
        action={{
          variant: 'secondary',
          label: t('common.signOut'),
          onPress: signOut,
        }}
      />
    </ScrollScreen>
  );
}
