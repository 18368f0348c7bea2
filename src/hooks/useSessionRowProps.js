import { useIsFocused } from '@react-navigation/native';

import { getSeatsLeft, isSpeakerOf } from '../utils/agenda';
import { hasStarted, isInProgress } from '../utils/time';
import { useCurrentUser } from './useAccount';
import { useNow } from './useNow';
import { useReservedCounts } from './useProgramme';
import { useSchedule } from './useSchedule';
import { useToggleStar } from './useToggleStar';

/** Returns `getRowProps(session)`: the props of a `SessionRow`, each comparable by identity. */
export function useSessionRowProps() {
  const now = useNow();
  const user = useCurrentUser();
  const schedule = useSchedule();
  const toggleStar = useToggleStar();
  const { data: reservedCounts } = useReservedCounts({
    enabled: useIsFocused(),
  });

  return function getRowProps(session) {
    const isBookable =
      session.status === 'scheduled' && !hasStarted(session, now);
    return {
      session,
      isLive: isInProgress(session, now),
      isSpeaking: isSpeakerOf(session, user.id),
      isStarred: schedule.starredIds.has(session.id),
      isReserved: schedule.reservedIds.has(session.id),
      waitlistPosition: isBookable
        ? schedule.waitlistPositions.get(session.id)
        : undefined,
      seatsLeft: isBookable ? getSeatsLeft(session, reservedCounts) : undefined,
      onToggleStar: toggleStar,
    };
  };
}
