import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useFeedback } from '../contexts/FeedbackContext';
import { MAX_NOTE_LENGTH } from '../services/leadDrafts';
import { createTextRules } from '../utils/forms';
import { applyChanges, getEntryTarget } from '../utils/leadEntries';
import { useClientId } from './useClientId';
import { useLeadDraftBackup } from './useLeadDraftBackup';
import { useQueueWriter } from './useLeadQueue';

const NO_CHANGES = {};
const NO_TAG_INPUT = { text: '', tag: '' };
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

/** Calls `saveChanges` when the app leaves the foreground, so that colleagues get them. */
function useSaveInBackground(saveChanges) {
  const saveLatestChanges = useEffectEvent(saveChanges);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        saveLatestChanges();
      }
    });
    return () => subscription.remove();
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
  // The new-tag field's `text`, and the `tag` that saving it adds.
  const [tagInput, setTagInput] = useState(NO_TAG_INPUT);
  const details = applyChanges(entry, changes);
  const noteValidation = noteRules.validate(details.note);
  const noteError = noteValidation === true ? undefined : noteValidation;
  const typedTag = tagInput.tag;
  const allChanges = useMemo(
    () => (typedTag ? setTag(changes, typedTag, true) : changes),
    [changes, typedTag],
  );
  const isDirty = allChanges !== NO_CHANGES;
  const id = useClientId();
  const draft = { id, target: getEntryTarget(entry), changes: allChanges };

  /** Queues the changes. Resolves to false, after showing why, if they are still unsaved. */
  async function saveChanges() {
    if (!isDirty) {
      return true;
    }
    if (noteError) {
      showToast(noteError, 'error');
      return false;
    }
    const isStored = await writeQueue(async queue => {
      await queue.storeDraft(draft);
      await queue.submitDraft(id);
    });
    if (isStored) {
      setChanges(latest => (latest === changes ? NO_CHANGES : latest));
      setTagInput(NO_TAG_INPUT);
    }
    return isStored;
  }

  function discardChanges() {
    setChanges(NO_CHANGES);
    setTagInput(NO_TAG_INPUT);
    return writeQueue(queue => queue.removeDraft(id));
  }

  useLeadDraftBackup(draft, isDirty);
  useSaveInBackground(saveChanges);

  return {
    details,
    isDirty,
    noteError,
    tagText: tagInput.text,
    /** Text that reached the lead after the user began typing. The server keeps both. */
    concurrentNote:
      (changes.baseNote ?? entry.note) === entry.note ? '' : entry.note,
    saveChanges,
    discardChanges,
    setTagInput,
    addTypedTag() {
      setChanges(allChanges);
      setTagInput(NO_TAG_INPUT);
    },
    setNote: note =>
      setChanges(latest => ({ baseNote: entry.note, ...latest, note })),
    setRating: rating => setChanges(latest => ({ ...latest, rating })),
    setTag: (tag, isSelected) =>
      setChanges(latest => setTag(latest, tag, isSelected)),
  };
}
