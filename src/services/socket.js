import { onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { getApiUrl, REQUEST_TIMEOUT_MS } from './apiClient';
import { ApiError } from './apiError';

/** Creates a disconnected socket that reconnects with backoff and jitter. */
export function createSocket(token) {
  return io(getApiUrl(), {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelay: 1000,
    reconnectionDelayMax: 15000,
    randomizationFactor: 0.5,
  });
}

/** Emits an event and returns its acknowledged data. Every failure is an `ApiError`. */
export async function callSocket(socket, eventName, payload) {
  if (!onlineManager.isOnline()) {
    throw new ApiError({ code: 'offline' });
  }
  let acknowledgement;
  try {
    acknowledgement = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(eventName, payload);
  } catch {
    throw new ApiError({ code: socket.connected ? 'timeout' : 'unreachable' });
  }
  if (acknowledgement.error) {
    throw new ApiError(acknowledgement.error);
  }
  return acknowledgement.data;
}
