function waitForFetch(query) {
  // The query's own observers show the error.
  return query.promise.catch(() => {});
}

/**
 * Replaces the data of each query under `queryKey` with `patch(data, fullKey)`.
 * A response in flight can predate the change, so `patch` runs on it too and must be idempotent.
 * The returned promise resolves once it has.
 */
export function patchQueries(queryClient, queryKey, patch) {
  async function patchQuery(query) {
    const applyPatch = () =>
      queryClient.setQueryData(
        query.queryKey,
        data => data && patch(data, query.queryKey),
        // A patch does not make the rest of the data fresh.
        {
          updatedAt: query.state.isInvalidated ? 0 : query.state.dataUpdatedAt,
        },
      );
    applyPatch();
    if (query.state.fetchStatus === 'fetching') {
      await waitForFetch(query);
      applyPatch();
    }
  }

  return Promise.all(
    queryClient.getQueryCache().findAll({ queryKey }).map(patchQuery),
  );
}

/** Refetches the queries under `queryKey`, after any fetch in flight has delivered its data. */
export async function refetchAfterPending(queryClient, queryKey) {
  const pendingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.all(pendingQueries.map(waitForFetch));
  await queryClient.invalidateQueries({ queryKey });
}
