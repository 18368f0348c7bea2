import { useEffect, useEffectEvent } from 'react';

import { useSocket } from '../contexts/SocketContext';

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
  useSocketEvent('sync:required', handler);
}
