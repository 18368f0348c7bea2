import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as organizerApi from '../services/organizerApi';
import { INLINE_ERRORS } from '../services/queryClient';
import { eventQuery } from './useEvent';
import { seatCountsQuery, sessionsQuery } from './useProgramme';

const LIVE_REFETCH_INTERVAL_MS = 10000;

/** Returns a query that refetches when its screen gains focus, and periodically until it loses it. */
function useLiveQuery(options) {
  return useQuery({
    ...options,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useOverview() {
  return useLiveQuery({
    queryKey: ['organizer', 'overview'],
    queryFn: organizerApi.fetchOverview,
  });
}

export function useRoster(sessionId) {
  return useLiveQuery({
    queryKey: ['organizer', 'roster', sessionId],
    queryFn: () => organizerApi.fetchRoster(sessionId),
  });
}

export function useSaveEvent() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: organizerApi.saveEvent,
    onSuccess(event) {
      queryClient.setQueryData(eventQuery.queryKey, event);
      queryClient.invalidateQueries({ queryKey: sessionsQuery.queryKey });
    },
    ...INLINE_ERRORS,
  });
}

/** Returns a mutation that succeeds once the cached programme shows its result. */
function useProgrammeMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  const refetch = queryKey => queryClient.invalidateQueries({ queryKey });
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(
        [sessionsQuery.queryKey, seatCountsQuery.queryKey, ['organizer']].map(
          refetch,
        ),
      ),
    ...options,
  });
}

/** Updates the session `sessionId`, or creates it if `isNew`. */
export function useSaveSession(sessionId, isNew) {
  return useProgrammeMutation(
    values =>
      isNew
        ? organizerApi.createSession({ id: sessionId, ...values })
        : organizerApi.updateSession(sessionId, values),
    INLINE_ERRORS,
  );
}

export function useSetSessionStatus(sessionId) {
  return useProgrammeMutation(status =>
    organizerApi.updateSession(sessionId, { status }),
  );
}

export function useDeleteSession() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: organizerApi.deleteSession,
    // Not awaited: the editor must close before the refetch removes its session.
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: sessionsQuery.queryKey });
    },
  });
}

export function useReleaseSeat(sessionId) {
  return useProgrammeMutation(userId =>
    organizerApi.releaseSeat(sessionId, userId),
  );
}
