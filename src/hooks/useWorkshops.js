import { useMutation, useQueryClient } from '@tanstack/react-query';

import * as programmeApi from '../services/programmeApi';
import { patchQueries } from '../services/queryPatches';
import { listDistinct } from '../utils/collections';
import { seatCountsQuery } from './useProgramme';
import { scheduleQuery } from './useSchedule';

/** Returns a function that refetches the user's schedule and the seat counts. */
export function useRefreshSeats() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      [scheduleQuery, seatCountsQuery].map(({ queryKey }) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
}

/** `getReservedIds(ids, sessionId)` returns the user's seats after a successful `mutationFn`. */
function useSeatMutation(mutationFn, getReservedIds = ids => ids) {
  const queryClient = useQueryClient();
  const refreshSeats = useRefreshSeats();
  return useMutation({
    mutationFn,
    onSuccess(_result, sessionId) {
      // Keeps the seat's state correct if the refetch fails.
      patchQueries(queryClient, scheduleQuery.queryKey, schedule => ({
        ...schedule,
        reservedSessionIds: getReservedIds(
          schedule.reservedSessionIds,
          sessionId,
        ),
      }));
      // Awaited, so that the button stays busy until the counts are current.
      return refreshSeats();
    },
    // Not awaited. A refusal means stale counts, and a timeout may have taken effect.
    onError() {
      refreshSeats();
    },
  });
}

export function useReserveSeat() {
  return useSeatMutation(programmeApi.reserveSeat, (ids, sessionId) =>
    listDistinct([...ids, sessionId]),
  );
}

export function useCancelReservation() {
  return useSeatMutation(programmeApi.cancelReservation, (ids, sessionId) =>
    ids.filter(id => id !== sessionId),
  );
}

export function useJoinWaitlist() {
  return useSeatMutation(programmeApi.joinWaitlist);
}

export function useLeaveWaitlist() {
  return useSeatMutation(programmeApi.leaveWaitlist);
}
