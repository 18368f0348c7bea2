import { useSyncExternalStore } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { createLeadQueue } from '../services/leadQueue';
import { getTargetKey } from '../utils/leadEntries';
import { useCurrentUser } from './useAccount';

// One queue per storage and user, also across sign-ins, so that its writes never interleave.
const queuesByStorage = new WeakMap();

/** Returns the signed-in user's lead queue. */
export function useLeadQueue() {
  const { storage, crashReporter } = useAdapters();
  const { id: userId } = useCurrentUser();
  const queues = queuesByStorage.get(storage) ?? {};
  if (!queues[userId]) {
    queues[userId] = createLeadQueue({ storage, userId });
    queues[userId].load().catch(crashReporter.reportError);
    queuesByStorage.set(storage, queues);
  }
  return queues[userId];
}

/** Returns `writeQueue(queue => promise)`, which resolves to whether the write was stored and shows a failure. */
export function useQueueWriter() {
  const queue = useLeadQueue();
  const { crashReporter } = useAdapters();
  const { showError } = useFeedback();
  return async function writeQueue(write) {
    try {
      await write(queue);
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      showError({ code: 'lead_storage_failed' });
      return false;
    }
  };
}

export function useQueuedOperations() {
  const { operationsStore } = useLeadQueue();
  return useSyncExternalStore(
    operationsStore.subscribe,
    operationsStore.getValue,
  );
}

/** Returns the number of badges and leads with changes that exist only on this phone. */
export function useUnsyncedLeadCount() {
  const { exhibitorId } = useCurrentUser();
  const keys = useQueuedOperations().map(({ target }) => getTargetKey(target));
  return exhibitorId ? new Set(keys).size : 0;
}
