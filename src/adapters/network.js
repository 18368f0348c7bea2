import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo polls a Google host. The API client detects an unreachable server itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `listener(isOnline)` now and on each change. An unknown state counts as online. */
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
