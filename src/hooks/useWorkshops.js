import { useMutation, useQueryClient } from '@tanstack/react-query';

import * as programmeApi from '../services/programmeApi';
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

function useSeatMutation(mutationFn) {
  const refreshSeats = useRefreshSeats();
  return useMutation({
    mutationFn,
    // Awaited, so that the button stays busy until it can show the new state.
    onSuccess: refreshSeats,
    // Not awaited. A refusal means stale counts, and a timeout may have taken effect.
    onError() {
      refreshSeats();
    },
  });
}

export function useReserveSeat() {
  return useSeatMutation(programmeApi.reserveSeat);
}

export function useCancelReservation() {
  return useSeatMutation(programmeApi.cancelReservation);
}

export function useJoinWaitlist() {
  return useSeatMutation(programmeApi.joinWaitlist);
}

export function useLeaveWaitlist() {
  return useSeatMutation(programmeApi.leaveWaitlist);
}
