import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen, TabHeader } from '../../components';
import { AccentContext } from '../../contexts/AccentContext';
import { useAuth } from '../../contexts/AuthContext';
import { useCurrentUser } from '../../hooks/useAccount';
import { accents } from '../../theme';
import { EventSetupScreen } from '../organizer/EventSetupScreen';

/** Shown until an organizer has entered the event details. */
export function EventPendingScreen() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const { role } = useCurrentUser();

  if (role === 'organizer') {
    return (
      <AccentContext value={accents.staff}>
        <EventSetupScreen />
      </AccentContext>
    );
  }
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
