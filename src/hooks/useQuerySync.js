import { useQueryClient } from '@tanstack/react-query';

import { useCatchUp, useSocketEvent } from './useSocketEvent';

// Spreads the refetches of all phones after a broadcast.
const MAX_REFETCH_JITTER_MS = 2000;

/** Refetches queries after missed events, and a shared list when the server announces a change. */
export function useQuerySync() {
  const queryClient = useQueryClient();

  // A query with `meta.hasOwnCatchUp` fetches only what it missed, through `useCatchUp`.
  useCatchUp(() =>
    queryClient.invalidateQueries(
      { predicate: query => !query.meta?.hasOwnCatchUp },
      { cancelRefetch: false },
    ),
  );

  useSocketEvent('list:changed', ({ name }) =>
    setTimeout(
      () => queryClient.invalidateQueries({ queryKey: [name] }),
      Math.random() * MAX_REFETCH_JITTER_MS,
    ),
  );

  useSocketEvent('account:changed', () =>
    queryClient.invalidateQueries({ queryKey: ['account'] }),
  );
}
