import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { fetchSchedule } from '../services/programmeApi';
import { PERSISTED } from '../services/queryClient';

export const scheduleQuery = {
  queryKey: ['schedule'],
  queryFn: fetchSchedule,
  ...PERSISTED,
};

/** Star changes that the server has not acknowledged, as session id to `isStarred`. */
export const pendingStarsQuery = {
  queryKey: ['pendingStars'],
  queryFn: skipToken,
  initialData: {},
  ...PERSISTED,
};

/** Returns the user's stars (with pending changes applied), seats and waitlist positions. */
export function useSchedule() {
  const { data: schedule } = useQuery(scheduleQuery);
  const { data: pendingStars } = useQuery(pendingStarsQuery);

  return useMemo(() => {
    const { items = [], reservedSessionIds, waitlist = [] } = schedule ?? {};
    const candidateIds = [
      ...items.map(item => item.sessionId),
      ...Object.keys(pendingStars),
    ];
    return {
      starredIds: new Set(candidateIds.filter(id => pendingStars[id] ?? true)),
      reservedIds: new Set(reservedSessionIds),
      waitlistPositions: new Map(
        waitlist.map(entry => [entry.sessionId, entry.position]),
      ),
    };
  }, [schedule, pendingStars]);
}

/** Returns `setStar(sessionId, isStarred)`. It applies at once, and `useStarSync` sends it. */
export function useSetStar() {
  const queryClient = useQueryClient();
  return useCallback(
    (sessionId, isStarred) =>
      queryClient.setQueryData(pendingStarsQuery.queryKey, pendingStars => ({
        ...pendingStars,
        [sessionId]: isStarred,
      })),
    [queryClient],
  );
}
