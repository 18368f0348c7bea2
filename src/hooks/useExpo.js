import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import * as expoApi from '../services/expoApi';
import { INLINE_ERRORS, PERSISTED } from '../services/queryClient';

export const exhibitorsQuery = {
  queryKey: ['exhibitors'],
  queryFn: expoApi.fetchExhibitors,
  // The server announces every change with `list:changed`.
  staleTime: Infinity,
  ...PERSISTED,
};

export function useExhibitors() {
  return useQuery(exhibitorsQuery);
}

/** Returns the query for one exhibitor of the cached list. `data` is null for an unknown id. */
export function useExhibitor(exhibitorId) {
  return useQuery({
    ...exhibitorsQuery,
    select: exhibitors =>
      exhibitors.find(({ id }) => id === exhibitorId) ?? null,
  });
}

/** Counts a view of `exhibitorId`: at once, or when the phone is online again. */
export function useStandView(exhibitorId) {
  const { mutate } = useMutation({
    mutationFn: expoApi.recordStandView,
    networkMode: 'online',
    // The viewer has nothing to do about an uncounted view.
    ...INLINE_ERRORS,
  });
  useEffect(() => mutate(exhibitorId), [mutate, exhibitorId]);
}

function useExhibitorMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    ...INLINE_ERRORS,
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: exhibitorsQuery.queryKey });
    },
  });
}

export function useUpdateOwnStand() {
  return useExhibitorMutation(expoApi.updateOwnStand);
}

/** Returns the mutation that changes the exhibitor `exhibitorId`, or that creates it if `isNew`. */
export function useSaveExhibitor(exhibitorId, isNew) {
  return useExhibitorMutation(changes =>
    isNew
      ? expoApi.createExhibitor({ id: exhibitorId, ...changes })
      : expoApi.updateExhibitor(exhibitorId, changes),
  );
}

export function useDeleteExhibitor() {
  return useExhibitorMutation(expoApi.deleteExhibitor);
}
