import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { getTargetKey } from '../utils/leadEntries';
import { useLeadQueue } from './useLeadQueue';

/**
 * Keeps `draft` (`{id, target, changes}`) in storage while `isDirty`. A draft that is still stored
 * when its editor unmounts, as after a render error or a sign-out, is queued.
 */
export function useLeadDraftBackup(draft, isDirty) {
  const { storeDraft, removeDraft, submitDraft } = useLeadQueue();
  const { reportError } = useAdapters().crashReporter;
  const { id, target, changes } = draft;
  const targetKey = getTargetKey(target);

  const writeDraft = useEffectEvent(() =>
    isDirty ? storeDraft(draft) : removeDraft(id),
  );
  useEffect(() => {
    writeDraft().catch(reportError);
  }, [changes, targetKey, reportError]);

  useEffect(
    () => () => {
      submitDraft(id).catch(reportError);
    },
    [id, submitDraft, reportError],
  );
}
