import { useQuery } from '@tanstack/react-query';

import { fetchSeatCounts, fetchSessions } from '../services/programmeApi';
import { PERSISTED } from '../services/queryClient';

const SEAT_REFETCH_INTERVAL_MS = 60000;

export const sessionsQuery = {
  queryKey: ['sessions'],
  queryFn: fetchSessions,
  // The server announces every change with `list:changed`.
  staleTime: Infinity,
  ...PERSISTED,
};

export const seatCountsQuery = {
  queryKey: ['seatCounts'],
  queryFn: fetchSeatCounts,
  ...PERSISTED,
};

export function useSessions() {
  return useQuery(sessionsQuery);
}

/** Returns the query for one session of the cached programme. `data` is null for an unknown id. */
export function useSession(sessionId) {
  return useQuery({
    ...sessionsQuery,
    select: sessions => sessions.find(({ id }) => id === sessionId) ?? null,
  });
}

function mapSeatCounts(seatCounts) {
  return Object.fromEntries(
    seatCounts.map(seats => [seats.sessionId, seats.reservedCount]),
  );
}

/** Returns the query for reserved seat counts, keyed by session id. */
export function useReservedCounts(options) {
  return useQuery({
    ...seatCountsQuery,
    select: mapSeatCounts,
    refetchInterval: SEAT_REFETCH_INTERVAL_MS,
    ...options,
  });
}
