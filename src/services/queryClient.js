import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30000;

/** Spread into the options of a query whose data must open offline. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity };

/** Spread into the options of a mutation whose caller shows the error, instead of a toast. */
export const INLINE_ERRORS = { meta: { hasInlineErrors: true } };

export function createQueryClient(showError) {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineErrors) {
          showError(error);
        }
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A timeout is not retried: the user has already waited for it.
        retry: (failureCount, error) =>
          failureCount < 1 &&
          (error.code === 'unreachable' || error.status >= 500),
        // The socket's catch-up refetches on both occasions.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
      },
      // An offline mutation fails at once, instead of running later by surprise.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Returns the options that persist `userId`'s queries, and `erase`, which ends that for good. */
export function createPersistence(storage, userId) {
  const key = `queries:${userId}`;
  let isErased = false;
  const persister = createAsyncStoragePersister({
    key,
    storage: {
      getItem: storage.getItem,
      removeItem: storage.removeItem,
      // A throttled write can still arrive after `erase`.
      setItem: (...entry) => (isErased ? undefined : storage.setItem(...entry)),
    },
  });
  return {
    options: {
      persister: skipUnchangedWrites(persister),
      maxAge: Infinity,
      dehydrateOptions: {
        // Includes a query whose last refetch failed; the default would drop its data.
        shouldDehydrateQuery: query =>
          Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    },
    erase() {
      isErased = true;
      return storage.removeItem(key);
    },
  };
}

/** react-query persists after every cache event, also of queries that are not stored. */
function skipUnchangedWrites(persister) {
  let storedData = [];
  return {
    ...persister,
    persistClient(client) {
      const data = client.clientState.queries.map(query => query.state.data);
      const isUnchanged =
        data.length === storedData.length &&
        data.every((value, index) => value === storedData[index]);
      storedData = data;
      return isUnchanged ? undefined : persister.persistClient(client);
    },
  };
}
