import { createContext, useContext, useMemo, useState } from 'react';

import { getErrorMessage } from '../utils/errorMessages';
import { useAccent } from './AccentContext';

const FeedbackActionsContext = createContext(null);
const FeedbackStateContext = createContext(null);

/** Holds the current toast and confirmation dialog. The topmost `FeedbackHost` draws them. */
export function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialog, setDialog] = useState(null);
  const [hostIds, setHostIds] = useState([]);

  const actions = useMemo(
    () => ({
      showToast: (message, kind = 'success') => setToast({ message, kind }),
      showError: error =>
        setToast({ message: getErrorMessage(error), kind: 'error' }),
      hideToast: () => setToast(null),
      requestConfirmation: options =>
        new Promise(resolve => {
          function answer(isConfirmed) {
            setDialog(null);
            resolve(isConfirmed);
          }
          setDialog({ ...options, answer });
        }),
      registerHost(hostId) {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(
    () => ({ toast, dialog, topHostId: hostIds.at(-1) }),
    [toast, dialog, hostIds],
  );

  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={state}>{children}</FeedbackStateContext>
    </FeedbackActionsContext>
  );
}

/**
 * Returns:
 * - `showToast(message, kind)`, where `kind` is "success", "info", "warning" or "error"
 * - `showError(error)`
 * - `requestConfirmation({title, body, confirmLabel, cancelLabel, isDestructive})`,
 *   which resolves to the user's answer
 */
export function useFeedback() {
  const actions = useContext(FeedbackActionsContext);
  const accent = useAccent();
  return useMemo(
    () => ({
      ...actions,
      // The dialog is drawn outside the calling screen, so it takes the accent along.
      requestConfirmation: options =>
        actions.requestConfirmation({ ...options, accent }),
    }),
    [actions, accent],
  );
}

export function useFeedbackState() {
  return useContext(FeedbackStateContext);
}
