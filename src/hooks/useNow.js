import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { clockOffsetStore, getNow } from '../services/clock';

const DEFAULT_INTERVAL_MS = 15000;

/** Returns the server's time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS) {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const updateNow = () => setNow(getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeOffset = clockOffsetStore.subscribe(updateNow);
    const unsubscribeFocus = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeOffset();
      unsubscribeFocus();
    };
  }, [intervalMs]);
  return now;
}
