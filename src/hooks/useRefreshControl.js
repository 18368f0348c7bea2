import { useState } from 'react';

import { useIsOnline } from './useConnectivity';

/** Returns `{refreshing, onRefresh}` for a list, spinning only while the user's own `refetch` runs. */
export function useRefreshControl(refetch) {
  const [refreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function onRefresh() {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  }

  // An offline refetch stays pending until the connection returns.
  return refetch ? { refreshing: refreshing && isOnline, onRefresh } : {};
}
