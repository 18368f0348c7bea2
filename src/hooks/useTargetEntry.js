import { useState, useSyncExternalStore } from 'react';

import { createLocalEntry, isSameTarget } from '../utils/leadEntries';
import { useLeadQueue } from './useLeadQueue';
import { useLeadEntries } from './useLeads';

/**
 * Returns `{entry, isNew}` for the queued `target`: its local entry until the
 * server acknowledges it, and from then on the lead that it resolved to.
 */
export function useTargetEntry(target) {
  const { acknowledgementStore } = useLeadQueue();
  const { entries } = useLeadEntries({ refetchOnMount: false });
  const latest = useSyncExternalStore(
    acknowledgementStore.subscribe,
    acknowledgementStore.getValue,
  );
  const [result, setResult] = useState(null);
  if (
    !result &&
    latest?.lead &&
    isSameTarget(latest.operation.target, target)
  ) {
    setResult(latest);
  }

  const fallback = result?.lead ?? createLocalEntry(target);
  return {
    entry: entries.find(entry => entry.id === fallback.id) ?? fallback,
    isNew: result?.isNew,
  };
}
