import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { ApiError } from '../../src/services/apiError';
import {
  createPersistence,
  createQueryClient,
  PERSISTED,
} from '../../src/services/queryClient';
import { createMemoryStorage } from '../support/fakeAdapters';

const sessions = ['Sleep'];

function createPersistedClient(data) {
  return { clientState: { queries: [{ state: { data } }] } };
}

beforeEach(() => jest.useFakeTimers());

async function persistData(persistence, data) {
  persistence.options.persister.persistClient(createPersistedClient(data));
  await jest.runAllTimersAsync();
}

test('unchanged data is written once', async () => {
  const storage = { ...createMemoryStorage(), setItem: jest.fn() };
  const persistence = createPersistence(storage, 'maya');

  await persistData(persistence, sessions);
  await persistData(persistence, sessions);

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test('nothing is written after the cache was erased', async () => {
  const storage = createMemoryStorage();
  const persistence = createPersistence(storage, 'maya');

  await persistence.erase();
  await persistData(persistence, sessions);

  expect(storage.entries.size).toBe(0);
});

describe('a stored query whose last refetch failed', () => {
  const query = { queryKey: ['sessions'], staleTime: Infinity, ...PERSISTED };

  async function restoreFailedQuery() {
    const { options } = createPersistence(createMemoryStorage(), 'maya');
    const previousClient = createQueryClient();
    await previousClient.prefetchQuery({
      ...query,
      initialData: sessions,
      staleTime: 0,
      queryFn: () => Promise.reject(new ApiError({ code: 'timeout' })),
    });
    await persistQueryClientSave({ ...options, queryClient: previousClient });
    const queryClient = createQueryClient();
    await persistQueryClientRestore({ ...options, queryClient });
    return queryClient;
  }

  test('keeps its data', async () => {
    const queryClient = await restoreFailedQuery();

    expect(queryClient.getQueryData(query.queryKey)).toEqual(sessions);
  });

  test('is fetched again', async () => {
    const queryClient = await restoreFailedQuery();

    await queryClient.fetchQuery({ ...query, queryFn: async () => ['Diet'] });

    expect(queryClient.getQueryState(query.queryKey)).toMatchObject({
      data: ['Diet'],
      error: null,
    });
  });
});
