import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { reachabilityStore } from '../services/apiClient';

/** Feeds the network adapter's state and the app's foreground state to react-query. */
export function useDeviceStateSync(network) {
  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

export function useIsServerReachable() {
  return useSyncExternalStore(
    reachabilityStore.subscribe,
    reachabilityStore.getValue,
  );
}
