/**
 * Pure updates of a thread: `{messages, firstSequence, revision, laterRevisions}`.
 *
 * - `messages` is ordered by sequence. It can hold changed messages below `firstSequence`,
 *   where the loaded history starts.
 * - Every change up to `revision` has been applied, so a catch-up resumes from there.
 * - `laterRevisions` were applied out of order, and wait for the missing ones.
 */

export function createThread({ messages, revision }) {
  const firstSequence = messages[0]?.sequence ?? 1;
  return { messages, firstSequence, revision, laterRevisions: [] };
}

/** Applies new or changed `messages`, in any order and any number of times. */
export function applyMessages(thread, messages) {
  const messagesById = new Map(thread.messages.map(item => [item.id, item]));
  const appliedRevisions = new Set(thread.laterRevisions);
  for (const message of messages) {
    if (message.revision > (messagesById.get(message.id)?.revision ?? 0)) {
      messagesById.set(message.id, message);
    }
    appliedRevisions.add(message.revision);
  }
  let { revision } = thread;
  while (appliedRevisions.has(revision + 1)) {
    revision += 1;
  }
  return {
    ...thread,
    messages: [...messagesById.values()].sort(
      (first, second) => first.sequence - second.sequence,
    ),
    revision,
    laterRevisions: [...appliedRevisions].filter(later => later > revision),
  };
}

/** Applies the response of a catch-up. */
export function applyChanges(thread, changes) {
  if (changes.replacesHistory) {
    return createThread(changes);
  }
  const revision = Math.max(thread.revision, changes.revision);
  return applyMessages({ ...thread, revision }, changes.messages);
}

/** Extends the history by `messages`, unless they no longer adjoin it. */
export function applyOlderPage(thread, messages) {
  if (messages.at(-1)?.sequence !== thread.firstSequence - 1) {
    return thread;
  }
  const firstSequence = messages[0].sequence;
  return applyMessages({ ...thread, firstSequence }, messages);
}

export function listLoadedMessages({ messages, firstSequence }) {
  return messages.filter(message => message.sequence >= firstSequence);
}
