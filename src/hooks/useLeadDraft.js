import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useFeedback } from '../contexts/FeedbackContext';
import { getAuthenticatedUserId } from '../services/apiClient';
import { getRequestLimit } from '../services/apiLimits';
import { createTextRules } from '../utils/forms';
import { applyChanges, getEntryTarget } from '../utils/leadEntries';
import { useQueueWriter } from './useLeadQueue';

export const MAX_NOTE_LENGTH = getRequestLimit('LeadChanges', 'note');

const NO_CHANGES = {};
const noteRules = createTextRules({ maxLength: MAX_NOTE_LENGTH });

function setTag(changes, tag, isSelected) {
  const update = (isIncluded, tags = []) => [
    ...tags.filter(other => other !== tag),
    ...(isIncluded ? [tag] : []),
  ];
  return {
    ...changes,
    addedTags: update(isSelected, changes.addedTags),
    removedTags: update(!isSelected, changes.removedTags),
  };
}

/** Calls `saveChanges` when the editor may end without the user closing it. */
function useSaveOnInterruption(saveChanges) {
  const saveLatestChanges = useEffectEvent(saveChanges);

  useEffect(() => {
    // "inactive" counts: from iOS's app switcher, the app can be ended without further notice.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        saveLatestChanges();
      }
    });
    return () => {
      subscription.remove();
      const isSignedOut = !getAuthenticatedUserId();
      if (isSignedOut) {
        saveLatestChanges();
      }
    };
  }, []);
}

/**
 * Holds the unsaved changes to `entry`. They are kept apart from it, so that the
 * lead can arrive, or a colleague can change it, while the user types.
 */
export function useLeadDraft(entry) {
  const writeQueue = useQueueWriter();
  const { showToast } = useFeedback();
  const [changes, setChanges] = useState(NO_CHANGES);
  const [tagText, setTagText] = useState('');
  const details = applyChanges(entry, changes);
  const noteValidation = noteRules.validate(details.note);
  const noteError = noteValidation === true ? undefined : noteValidation;
  const typedTag = tagText.trim();
  const isDirty = changes !== NO_CHANGES || typedTag !== '';

  /** Queues the changes. Resolves to false, after showing why, if they are still unsaved. */
  async function saveChanges() {
    if (!isDirty) {
      return true;
    }
    if (noteError) {
      showToast(noteError, 'error');
      return false;
    }
    const allChanges = typedTag ? setTag(changes, typedTag, true) : changes;
    const isStored = await writeQueue(queue =>
      queue.addOperation(getEntryTarget(entry), allChanges),
    );
    if (isStored) {
      setChanges(latest => (latest === changes ? NO_CHANGES : latest));
      setTagText('');
    }
    return isStored;
  }

  useSaveOnInterruption(saveChanges);

  return {
    details,
    isDirty,
    noteError,
    tagText,
    /** Text that reached the lead after the user began typing. The server keeps both. */
    concurrentNote:
      (changes.baseNote ?? entry.note) === entry.note ? '' : entry.note,
    saveChanges,
    setTagText,
    setNote: note =>
      setChanges(latest => ({ baseNote: entry.note, ...latest, note })),
    setRating: rating => setChanges(latest => ({ ...latest, rating })),
    setTag: (tag, isSelected) =>
      setChanges(latest => setTag(latest, tag, isSelected)),
  };
}
