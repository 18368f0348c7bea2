import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { navigationRef } from '../../../navigation/navigationRef';

// Keyed by query client, which is per account, so the next user of the phone is unaffected.
const clientsInFirstRun = new WeakSet();

/** Makes `FirstRunRedirect` open the overview once the event exists. */
export function useMarkFirstRun() {
  const queryClient = useQueryClient();
  useEffect(() => {
    clientsInFirstRun.add(queryClient);
  }, [queryClient]);
}

/** Leads the organizer who has just created the event on to the remaining set-up steps. */
export function FirstRunRedirect() {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (clientsInFirstRun.delete(queryClient)) {
      navigationRef.navigate('Organizer');
    }
  }, [queryClient]);
  return null;
}
