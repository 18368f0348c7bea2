import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { useEventTime } from '../../../hooks/useEvent';
import { useExhibitor } from '../../../hooks/useExpo';
import { useOpenMeetings } from '../../../hooks/useMeetings';
import { useSessions } from '../../../hooks/useProgramme';
import { isSpeakerOf } from '../../../utils/agenda';
import { joinDetails } from '../../../utils/text';
import { ExhibitorCard } from '../../expo/components/ExhibitorCard';

/** Where to find `profile` at the event: meetings with the viewer, their sessions, their stand. */
export function ProfileLinks({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInterval } = useEventTime();
  const { data: exhibitor } = useExhibitor(profile.exhibitorId);
  const { data: allSessions = [] } = useSessions();
  const sessions = allSessions.filter(
    session =>
      isSpeakerOf(session, profile.id) && session.status !== 'cancelled',
  );
  const meetings = useOpenMeetings().filter(
    meeting => meeting.otherPerson.id === profile.id,
  );

  return (
    <>
      {meetings.length > 0 && (
        <ListGroup title={t('networking.profile.meetings')}>
          {meetings.map(meeting => (
            <ListRow
              key={meeting.id}
              icon="calendar-outline"
              label={formatInterval(meeting)}
              hint={joinDetails(
                t(`networking.meetings.statuses.${meeting.status}`),
                meeting.place,
              )}
              onPress={() => navigation.navigate('MyMeetings')}
            />
          ))}
        </ListGroup>
      )}
      {exhibitor && <ExhibitorCard exhibitor={exhibitor} />}
      {sessions.length > 0 && (
        <ListGroup title={t('networking.profile.sessions')}>
          {sessions.map(session => (
            <ListRow
              key={session.id}
              icon="mic-outline"
              label={session.title}
              hint={joinDetails(formatInterval(session), session.room)}
              onPress={() =>
                navigation.navigate('SessionDetail', { sessionId: session.id })
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
