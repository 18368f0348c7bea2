import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSocket } from '../contexts/SocketContext';
import { isRejection } from '../services/apiError';
import { callSocket } from '../services/socket';

const SUBSCRIPTION_KEY = 'subscription';
const UNWATCH_DELAY_MS = 5000;

/**
 * Asks the server for the events of `topic` while the component is mounted.
 * `onSubscribed` receives the acknowledgement, and must load what was missed before it.
 *
 * A subscription is a query: components share it, and each catch-up renews it.
 */
export function useSubscription(topic, payload, { enabled, onSubscribed }) {
  const socket = useSocket();
  useQuery({
    queryKey: [SUBSCRIPTION_KEY, topic, payload],
    async queryFn() {
      onSubscribed(await callSocket(socket, `${topic}:watch`, payload));
      return true;
    },
    enabled,
    retry: (_failureCount, error) => !isRejection(error),
    staleTime: Infinity,
    gcTime: UNWATCH_DELAY_MS,
  });
}

/** Ends each subscription once no component uses it. */
export function useSubscriptionCleanup() {
  const socket = useSocket();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(({ type, query }) => {
        const [name, topic, payload] = query.queryKey;
        const hasEnded =
          type === 'removed' && name === SUBSCRIPTION_KEY && query.isFetched();
        if (hasEnded && socket.connected) {
          // A lost request costs only unused events until the next disconnect.
          callSocket(socket, `${topic}:unwatch`, payload).catch(() => {});
        }
      }),
    [socket, queryClient],
  );
}
