import { createPersistence } from '../../src/services/queryClient';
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
