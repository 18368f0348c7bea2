import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useSetSessionStatus } from '../../../hooks/useOrganizer';
import { useReservedCounts } from '../../../hooks/useProgramme';
import { ConfirmedRow } from './ConfirmedRow';

export function RosterRow({ session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reservedCount = useReservedCounts().data?.[session.id] ?? 0;
  return (
    <ListGroup>
      <ListRow
        icon="people-outline"
        label={t('organizer.roster.title')}
        hint={t('organizer.programme.seats', {
          reservedCount,
          capacity: session.capacity,
        })}
        onPress={() =>
          navigation.navigate('OrganizerRoster', { sessionId: session.id })
        }
      />
    </ListGroup>
  );
}

/** Cancelling, reinstating and deleting, each after a confirmation. */
export function SessionActions({ session, onDelete }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const setStatus = useSetSessionStatus(session.id);
  const changeStatus = status =>
    setStatus.mutate(status, {
      onSuccess: () => showToast(t(`organizer.session.now.${status}`)),
    });

  return (
    <ListGroup>
      {session.status === 'cancelled' ? (
        <ConfirmedRow
          textKey="organizer.session.reinstate"
          icon="refresh-outline"
          onConfirm={() => changeStatus('scheduled')}
        />
      ) : (
        <ConfirmedRow
          textKey="organizer.session.cancel"
          icon="close-circle-outline"
          isDestructive
          onConfirm={() => changeStatus('cancelled')}
        />
      )}
      <ConfirmedRow
        textKey="organizer.session.delete"
        icon="trash-outline"
        isDestructive
        onConfirm={onDelete}
      />
    </ListGroup>
  );
}
