import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

const REFUSAL_RETRY_DELAY_MS = 5000;

/** Keeps `socket` connected while the app is online and in the foreground. */
export function useSocketLifecycle(socket, onRevoked) {
  useEffect(() => {
    let retryTimer;

    function updateConnection() {
      if (onlineManager.isOnline() && focusManager.isFocused()) {
        socket.connect();
      } else {
        socket.disconnect();
      }
    }

    function handleConnectError(error) {
      if (error.message === 'invalid_token') {
        onRevoked();
      } else if (!socket.active) {
        // socket.io retries transport failures itself, but not a refusal by the server.
        const delay = REFUSAL_RETRY_DELAY_MS * (0.5 + Math.random());
        retryTimer = setTimeout(updateConnection, delay);
      }
    }

    socket.on('connect_error', handleConnectError);
    socket.on('auth:revoked', onRevoked);
    const unsubscribeOnline = onlineManager.subscribe(updateConnection);
    const unsubscribeFocus = focusManager.subscribe(updateConnection);
    updateConnection();

    return () => {
      clearTimeout(retryTimer);
      unsubscribeOnline();
      unsubscribeFocus();
      socket.off('connect_error', handleConnectError);
      socket.off('auth:revoked', onRevoked);
      socket.disconnect();
    };
  }, [socket, onRevoked]);
}
