import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { combineQueries } from '../utils/combineQueries';
import { buildDayPlan } from '../utils/dayPlan';
import { useCurrentUser } from './useAccount';
import { useMeetings } from './useMeetings';
import { useSessions } from './useProgramme';
import { scheduleQuery, useSchedule } from './useSchedule';

/** Returns the user's plan for both days, as described at `buildDayPlan`. */
export function useDayPlan() {
  const { id: userId } = useCurrentUser();
  const { data: sessions } = useSessions();
  const schedule = useSchedule();
  const { data: meetings } = useMeetings();
  return useMemo(
    () => buildDayPlan({ userId, sessions, schedule, meetings }),
    [userId, sessions, schedule, meetings],
  );
}

/** Returns the loading state of the day plan, for `QueryView`. `data` is `[sessions, schedule]`. */
export function useDayPlanQuery() {
  return combineQueries(useSessions(), useQuery(scheduleQuery));
}
