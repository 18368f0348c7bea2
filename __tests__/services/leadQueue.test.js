import { httpClient, setCredentials } from '../../src/services/apiClient';
import { createLeadQueue } from '../../src/services/leadQueue';
import { createMemoryStorage } from '../support/fakeAdapters';
import { createErrorResponse, installFakeApi } from '../support/fakeApi';
import { NOW, SAMPLE_ID } from '../support/samples';

const SCAN_OPERATION = 'POST /leads/scans';
const ACKNOWLEDGEMENT = { lead: null, isNew: false };

let storage;
let queue;

function createTarget(code) {
  return { code, source: 'badge', exhibitorId: SAMPLE_ID, capturedAt: NOW };
}

function signIn(userId) {
  setCredentials({ token: userId, userId, onRevoked: jest.fn() });
}

/** Returns what a restarted app finds in storage. */
async function loadOperations(userId = 'jonas') {
  const restartedQueue = createLeadQueue({ storage, userId });
  await restartedQueue.load();
  return restartedQueue.operationsStore.getValue();
}

function failFirstCode(status, code) {
  return installFakeApi({
    [SCAN_OPERATION]: ({ body }) =>
      body.code === 'FIRST'
        ? createErrorResponse(status, code)
        : ACKNOWLEDGEMENT,
  });
}

beforeEach(async () => {
  storage = createMemoryStorage();
  queue = createLeadQueue({ storage, userId: 'jonas' });
  signIn('jonas');
  await Promise.all([
    queue.addOperation(createTarget('FIRST'), { note: 'Quote' }),
    queue.addOperation(createTarget('SECOND')),
  ]);
});

test('concurrent additions are both stored', async () => {
  expect(await loadOperations()).toMatchObject([
    { target: { code: 'FIRST' }, changes: { note: 'Quote' } },
    { target: { code: 'SECOND' } },
  ]);
});

test('another user’s queue is separate', async () => {
  expect(await loadOperations('elena')).toEqual([]);
});

test('overlapping syncs send each operation once, in order', async () => {
  const requests = installFakeApi();

  await Promise.all([queue.syncOperations(), queue.syncOperations()]);

  expect(requests.map(({ body }) => body.code)).toEqual(['FIRST', 'SECOND']);
  expect(await loadOperations()).toEqual([]);
});

test('a sync stops when another user signs in', async () => {
  const requests = installFakeApi({
    [SCAN_OPERATION]() {
      signIn('elena');
      return ACKNOWLEDGEMENT;
    },
  });

  await queue.syncOperations();

  expect(requests).toHaveLength(1);
  expect(await loadOperations()).toMatchObject([
    { target: { code: 'SECOND' } },
  ]);
});

test.each([401, 429, 503])(
  'status %i leaves the queue unchanged',
  async status => {
    const expected = await loadOperations();
    failFirstCode(status, 'any');

    await queue.syncOperations();

    expect(await loadOperations()).toEqual(expected);
  },
);

test('scans wait while the user is off the stand', async () => {
  const expected = await loadOperations();
  failFirstCode(403, 'exhibitor_only');

  await queue.syncOperations();

  expect(await loadOperations()).toEqual(expected);
});

test('a note that is still queued moves to the lead of its acknowledged scan', async () => {
  const lead = { id: SAMPLE_ID, name: 'Priya Nair', capturedAt: NOW };
  await queue.addOperation(createTarget('FIRST'), { note: 'Call back' });
  installFakeApi({
    [SCAN_OPERATION]: ({ body }) =>
      body.code === 'FIRST' ? { lead } : createErrorResponse(503, 'any'),
  });

  await queue.syncOperations();

  expect(await loadOperations()).toMatchObject([
    { target: { code: 'SECOND' } },
    { target: { leadId: lead.id }, changes: { note: 'Call back' } },
  ]);
});

test('a captive portal’s page acknowledges nothing', async () => {
  const expected = await loadOperations();
  httpClient.defaults.adapter = async () => ({
    status: 200,
    data: '<html>',
    headers: {},
  });

  await queue.syncOperations();

  expect(await loadOperations()).toEqual(expected);
});

test('an operation that causes status 500 stays without blocking the others', async () => {
  const [expected] = await loadOperations();
  failFirstCode(500, 'internal_server_error');

  await queue.syncOperations();

  expect(await loadOperations()).toEqual([expected]);
});

test('a rejected operation keeps its note without blocking the others', async () => {
  failFirstCode(404, 'badge_not_recognised');

  await queue.syncOperations();

  expect(await loadOperations()).toMatchObject([
    { rejectionCode: 'badge_not_recognised', changes: { note: 'Quote' } },
  ]);
});

test('a corrected operation is sent with its original time and note', async () => {
  const requests = failFirstCode(404, 'badge_not_recognised');
  await queue.syncOperations();

  await queue.correctTarget('FIRST', { code: 'THIRD', source: 'manual' });
  await queue.syncOperations();

  expect(requests.at(-1).body).toMatchObject({
    code: 'THIRD',
    capturedAt: NOW,
    note: 'Quote',
  });
});

test('a stored draft is queued once after a restart', async () => {
  const draft = { target: createTarget('THIRD'), changes: { note: 'Typed' } };
  await queue.storeDraft({ id: 'draft', ...draft });

  await loadOperations();

  expect((await loadOperations()).slice(2)).toMatchObject([draft]);
});

test('a draft over the note limit is queued in parts', async () => {
  const changes = { baseNote: 'Old', note: `${'😀'.repeat(2000)}Rest` };
  await queue.storeDraft({ id: 'draft', target: createTarget('A'), changes });

  expect((await loadOperations()).slice(2)).toMatchObject([
    { changes: { baseNote: 'Old', note: '😀'.repeat(2000) } },
    { changes: { baseNote: '', note: 'Rest' } },
  ]);
});

test('a draft stays stored if it cannot be queued', async () => {
  const draft = { target: createTarget('THIRD'), changes: { note: 'Typed' } };
  await queue.storeDraft({ id: 'draft', ...draft });
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await expect(loadOperations()).rejects.toThrow('Disk full');

  expect((await loadOperations()).slice(2)).toMatchObject([draft]);
});

test('a failed read does not overwrite the stored operations', async () => {
  const expected = await loadOperations();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  await expect(queue.addOperation(createTarget('THIRD'))).rejects.toThrow(
    'I/O error',
  );

  expect(await loadOperations()).toEqual(expected);
});
