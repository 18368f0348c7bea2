import { useEffect, useId } from 'react';

import { AccentContext } from '../contexts/AccentContext';
import { useFeedback, useFeedbackState } from '../contexts/FeedbackContext';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/**
 * Draws the toast and the confirmation dialog. Every modal contains a host,
 * because a native modal covers whatever is rendered outside it.
 */
export function FeedbackHost({ isInModal }) {
  const hostId = useId();
  const { registerHost, hideToast } = useFeedback();
  const { toast, dialog, topHostId } = useFeedbackState();
  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (hostId !== topHostId) {
    return null;
  }
  return (
    <>
      {dialog && (
        <AccentContext value={dialog.accent}>
          <ConfirmDialog isInModal={isInModal} {...dialog} />
        </AccentContext>
      )}
      {toast && <Toast toast={toast} onHide={hideToast} />}
    </>
  );
}
