import { useEffect } from 'react';

import { useIsOnline } from './useConnectivity';
import { useLeadQueue, useQueuedOperations } from './useLeadQueue';
import { useLeadCache, useLeads } from './useLeads';
import { useCatchUp, useSocketEvent } from './useSocketEvent';

const RETRY_INTERVAL_MS = 10000;

/** Uploads the queue, and keeps the stand's leads cached and current. For staff only. */
export function useLeadSync() {
  const { acknowledgementStore, syncOperations } = useLeadQueue();
  const operations = useQueuedOperations();
  const isOnline = useIsOnline();
  const { storeLead, removeLead } = useLeadCache();

  useLeads();
  useSocketEvent('lead:changed', storeLead);
  useSocketEvent('lead:deleted', removeLead);
  useEffect(
    () => acknowledgementStore.subscribe(({ lead }) => lead && storeLead(lead)),
    [acknowledgementStore, storeLead],
  );

  useCatchUp(syncOperations);
  useEffect(() => {
    if (!isOnline || operations.every(({ rejectionCode }) => rejectionCode)) {
      return undefined;
    }
    syncOperations();
    const timer = setInterval(syncOperations, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, operations, syncOperations]);
}
