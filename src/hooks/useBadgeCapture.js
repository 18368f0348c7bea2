import { useRef, useState } from 'react';

import { useFeedback } from '../contexts/FeedbackContext';
import { getNow } from '../services/clock';
import { parseScannedBadge } from '../utils/badgeCodes';
import { useCurrentUser } from './useAccount';
import { useQueueWriter } from './useLeadQueue';

// How long a code that was just handled is ignored, as it is usually still in view.
const REPEAT_DELAY_MS = 2000;

/** Queues each badge and then exposes it as `target`, until `finishCapture` is called. */
export function useBadgeCapture() {
  const writeQueue = useQueueWriter();
  const { showError } = useFeedback();
  const { exhibitorId } = useCurrentUser();
  const [target, setTarget] = useState(null);
  // Refs, because the camera reports a code again before the next render.
  const isCapturing = useRef(false);
  const lastScan = useRef({ text: null, handledAt: 0 });

  /** Resolves to whether `badge` (`{code, source}`) was stored. */
  async function captureBadge(badge) {
    if (isCapturing.current) {
      return false;
    }
    isCapturing.current = true;
    const capturedAt = new Date(getNow()).toISOString();
    const newTarget = { ...badge, exhibitorId, capturedAt };
    const isStored = await writeQueue(queue => queue.addOperation(newTarget));
    isCapturing.current = isStored;
    setTarget(isStored ? newTarget : null);
    return isStored;
  }

  function handleScan(text) {
    const isRepeat =
      text === lastScan.current.text &&
      Date.now() - lastScan.current.handledAt < REPEAT_DELAY_MS;
    if (isRepeat || isCapturing.current) {
      return;
    }
    lastScan.current = { text, handledAt: Date.now() };
    const badge = parseScannedBadge(text);
    if (badge) {
      captureBadge(badge);
    } else {
      showError({ code: 'badge_not_recognised' });
    }
  }

  function finishCapture() {
    lastScan.current.handledAt = Date.now();
    isCapturing.current = false;
    setTarget(null);
  }

  return { target, captureBadge, handleScan, finishCapture };
}
