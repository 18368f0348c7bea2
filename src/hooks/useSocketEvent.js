import { useEffect, useEffectEvent, useRef } from 'react';

import { useSocket } from '../contexts/SocketContext';

const MAX_SYNC_JITTER_MS = 10000;

/** Calls `handler` with the payload of each `eventName` while the component is mounted. */
export function useSocketEvent(eventName, handler) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = payload => handleEvent(payload);
    socket.on(eventName, listener);
    return () => socket.off(eventName, listener);
  }, [socket, eventName]);
}

/** Calls `handler` whenever events may have been missed: on each connect, and on the server's request. */
export function useCatchUp(handler) {
  useSocketEvent('connect', handler);
  // Every phone receives this at once, so each waits for a random time.
  const timer = useRef();
  useSocketEvent('sync:required', () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(handler, Math.random() * MAX_SYNC_JITTER_MS);
  });
  useEffect(() => () => clearTimeout(timer.current), []);
}
