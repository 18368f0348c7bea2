/** Combines query results for `QueryView`. `data` is the array of their data once all have some. */
export function combineQueries(...queries) {
  const pendingQueries = queries.filter(query => query.data === undefined);
  return {
    data: pendingQueries.length ? undefined : queries.map(query => query.data),
    isPaused: pendingQueries.some(query => query.isPaused),
    error: pendingQueries.find(query => query.error)?.error,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
