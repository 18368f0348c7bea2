import { getRequestLimit } from './apiLimits';
import { createListUpdater } from './storedList';

export const MAX_NOTE_LENGTH = getRequestLimit('LeadChanges', 'note');

const NOTE_PART_PATTERN = new RegExp(`[\\s\\S]{1,${MAX_NOTE_LENGTH}}`, 'gu');

/** Splits `changes` so that no note exceeds the limit. The server keeps the rest as overflow notes. */
function splitLongNote(changes) {
  const [note, ...otherNotes] = changes.note?.match(NOTE_PART_PATTERN) ?? [];
  return otherNotes.length === 0
    ? [changes]
    : [
        { ...changes, note },
        ...otherNotes.map(otherNote => ({ baseNote: '', note: otherNote })),
      ];
}

/**
 * Stores the changes in `userId`'s open lead editors, so that they survive a crash.
 * Submitting a draft passes it to `addOperation(target, changes)`, and then removes it.
 */
export function createLeadDrafts({ storage, userId, addOperation }) {
  const updateDrafts = createListUpdater(storage, `leadDrafts:${userId}`);
  const excludeDraft = (drafts, draftId) =>
    drafts.filter(({ id }) => id !== draftId);

  function submitDrafts(isSelected) {
    return updateDrafts(async drafts => {
      for (const { target, changes } of drafts.filter(isSelected)) {
        for (const part of splitLongNote(changes)) {
          await addOperation(target, part);
        }
      }
      return drafts.some(isSelected)
        ? drafts.filter(draft => !isSelected(draft))
        : drafts;
    });
  }

  return {
    /** Adds or replaces `draft`, which is `{id, target, changes}`. */
    storeDraft: draft =>
      updateDrafts(drafts => [...excludeDraft(drafts, draft.id), draft]),
    removeDraft: draftId =>
      updateDrafts(drafts => excludeDraft(drafts, draftId)),
    submitDraft: draftId => submitDrafts(({ id }) => id === draftId),
    submitAllDrafts: () => submitDrafts(() => true),
  };
}
