import { createStore } from '../utils/createStore';
import { createUuid } from '../utils/uuid';

const IDLE_STATE = { attempt: null, isSending: false, error: null };

/**
 * Creates the store of one conversation's input: `{text, attempt, isSending, error}`.
 * `attempt` is the `{id, text}` that was sent and is not known to be stored.
 */
export function createMessageDraft() {
  const store = createStore({ text: '', ...IDLE_STATE });
  const update = changes => store.setValue({ ...store.getValue(), ...changes });
  const isCurrentAttempt = id => store.getValue().attempt?.id === id;

  /** Ends the attempt `id`. If its failure had put the text back, removes that again. */
  function confirmDelivery(id) {
    if (!isCurrentAttempt(id)) {
      return;
    }
    const { text, attempt, isSending } = store.getValue();
    const isInInput = !isSending && text.startsWith(attempt.text);
    update({
      ...IDLE_STATE,
      text: isInInput ? text.slice(attempt.text.length).trimStart() : text,
    });
  }

  /** Passes the text to `sendMessage`. A retry of the same text has the same id. */
  async function submit(sendMessage) {
    const draft = store.getValue();
    if (draft.isSending) {
      return;
    }
    const text = draft.text.trim();
    const attempt =
      draft.attempt?.text === text ? draft.attempt : { id: createUuid(), text };
    update({ text: '', attempt, isSending: true, error: null });
    try {
      await sendMessage(attempt);
      confirmDelivery(attempt.id);
    } catch (error) {
      if (isCurrentAttempt(attempt.id)) {
        const typedText = store.getValue().text;
        const restoredText = typedText ? `${text}\n${typedText}` : text;
        update({ text: restoredText, isSending: false, error });
      }
    }
  }

  return {
    getValue: store.getValue,
    subscribe: store.subscribe,
    setText: text => update(text === '' ? { text, error: null } : { text }),
    confirmDelivery,
    submit,
  };
}
