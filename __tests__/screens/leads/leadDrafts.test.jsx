import { act, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../support/fakeAdapters';
import { createErrorResponse } from '../../support/fakeApi';
import {
  pressTopButton,
  renderStaffScreen,
  SAMPLE_LEAD,
  scanCode,
  typeNote,
} from '../../support/leadScreens';
import { advanceTime } from '../../support/renderApp';

const responses = { 'GET /leads': [SAMPLE_LEAD] };
const UNREACHABLE_SERVER = {
  responses: {
    'POST /leads/scans': createErrorResponse(503, 'service_unavailable'),
  },
};

function openLeadDetail() {
  const params = { leadId: SAMPLE_LEAD.id };
  return renderStaffScreen('LeadDetail', { params, responses });
}

/** Starts a new app on a copy of `app`'s storage, which no unmount effect has changed. */
async function restartAfterCrash(app) {
  await advanceTime();
  const storage = createMemoryStorage();
  app.adapters.storage.entries.forEach((value, key) =>
    storage.entries.set(key, value),
  );
  act(() => screen.unmount());
  return renderStaffScreen('Leads', { responses, adapters: { storage } });
}

test('a note typed in the scan sheet is uploaded after a crash', async () => {
  const app = await renderStaffScreen('LeadScanner');
  await scanCode();
  typeNote('Quote');

  const { listEdits } = await restartAfterCrash(app);

  expect(listEdits()).toMatchObject([{ baseNote: '', note: 'Quote' }]);
});

test('a note typed on an unsynced scan is uploaded after a crash', async () => {
  const app = await renderStaffScreen('LeadScanner', UNREACHABLE_SERVER);
  await scanCode();
  typeNote('Quote');

  const { listEdits } = await restartAfterCrash(app);

  expect(listEdits()).toMatchObject([{ note: 'Quote' }]);
});

test('a note that is being typed is not uploaded', async () => {
  const { listEdits } = await openLeadDetail();

  typeNote('Quo');
  await advanceTime();

  expect(listEdits()).toEqual([]);
});

test('a saved note is uploaded once', async () => {
  const app = await openLeadDetail();
  typeNote('Quote');
  await pressTopButton('Save changes');

  const restartedApp = await restartAfterCrash(app);

  expect([...app.listEdits(), ...restartedApp.listEdits()]).toHaveLength(1);
});

test('a discarded note is never uploaded', async () => {
  const app = await openLeadDetail();
  typeNote('Quote');
  await pressTopButton('Back');
  await pressTopButton('Discard');

  const restartedApp = await restartAfterCrash(app);

  expect([...app.listEdits(), ...restartedApp.listEdits()]).toEqual([]);
});

test('a discarded scan does not return with its typed note', async () => {
  await renderStaffScreen('LeadScanner', UNREACHABLE_SERVER);
  await scanCode();
  await pressTopButton('Save lead');
  await pressTopButton(/Waiting to sync/);
  typeNote('Quote');

  await pressTopButton(/^Discard/);
  await pressTopButton(/^Discard/);

  expect(screen.getByText('Scan your first badge')).toBeOnTheScreen();
});

test('a typed note is queued when the editor unmounts unexpectedly', async () => {
  const { adapters, account } = await openLeadDetail();
  typeNote('Quote');

  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);

  expect(adapters.storage.entries.get(`leadQueue:${account.id}`)).toContain(
    'Quote',
  );
});
