import { useMemo } from 'react';

import { buildDayPlan } from '../utils/dayPlan';
import { useCurrentUser } from './useAccount';
import { useSessions } from './useProgramme';
import { useSchedule } from './useSchedule';

/** Returns the user's plan for both days, as described at `buildDayPlan`. */
export function useDayPlan() {
  const { id: userId } = useCurrentUser();
  const { data: sessions } = useSessions();
  const schedule = useSchedule();
  return useMemo(
    () => buildDayPlan({ userId, sessions, schedule }),
    [userId, sessions, schedule],
  );
}
