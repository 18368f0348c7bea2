import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeAdapters } from '../../support/fakeAdapters';
import { createErrorResponse } from '../../support/fakeApi';
import {
  BADGE_CODE,
  pressTopButton,
  renderStaffScreen,
  SAMPLE_LEAD,
  scanCode,
  typeNote,
} from '../../support/leadScreens';
import { advanceTime, openScreen } from '../../support/renderApp';

function createDeferredResponse() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { respond: () => promise, resolve };
}

test('a code reported on every frame is queued once', async () => {
  const { listScans } = await renderStaffScreen('LeadScanner');

  await scanCode();

  expect(listScans()).toHaveLength(1);
  expect(screen.getByText('New lead')).toBeOnTheScreen();
});

test('a badge that is still in view does not reopen the sheet', async () => {
  await renderStaffScreen('LeadScanner');
  await scanCode();
  await pressTopButton('Save and scan next');

  await scanCode();

  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('a foreign QR code is refused without a request', async () => {
  const { listScans } = await renderStaffScreen('LeadScanner');

  await scanCode('https://example.org');

  expect(screen.getByText('Badge not recognised')).toBeOnTheScreen();
  expect(listScans()).toEqual([]);
});

test('a scan that cannot be stored is reported as not saved', async () => {
  const { adapters } = await renderStaffScreen('LeadScanner');
  const { setItem } = adapters.storage;
  adapters.storage.setItem = (key, value) =>
    key.startsWith('leadQueue')
      ? Promise.reject(new Error('Disk full'))
      : setItem(key, value);

  await scanCode();

  expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('closing the sheet saves the typed note', async () => {
  const { listEdits } = await renderStaffScreen('LeadScanner');
  await scanCode();
  typeNote('Quote');

  await pressTopButton('Close');

  expect(listEdits()).toMatchObject([{ baseNote: '', note: 'Quote' }]);
});

test.each(['inactive', 'background'])(
  'the app state "%s" saves the typed note',
  async state => {
    const { listEdits } = await renderStaffScreen('LeadScanner');
    AppState.addEventListener.mockClear();
    await scanCode();

    typeNote('Quote');
    const [[, handleStateChange]] = AppState.addEventListener.mock.calls;
    act(() => handleStateChange(state));
    await advanceTime();

    expect(listEdits()).toMatchObject([{ note: 'Quote' }]);
  },
);

test('a note that is being typed is stored when the token is revoked', async () => {
  const response = createDeferredResponse();
  const { adapters, account } = await renderStaffScreen('LeadScanner', {
    responses: { 'POST /leads/scans': response.respond },
  });
  await scanCode();

  typeNote('Quote');
  response.resolve(createErrorResponse(401, 'invalid_token'));
  await advanceTime();

  expect(adapters.storage.entries.get(`leadQueue:${account.id}`)).toContain(
    'Quote',
  );
});

test('a note over the limit keeps the sheet open', async () => {
  await renderStaffScreen('LeadScanner');
  await scanCode();
  typeNote('x'.repeat(2001));

  await pressTopButton('Close');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(2001));
});

test('a note typed before the lead arrives does not replace its note', async () => {
  const response = createDeferredResponse();
  const responses = { 'POST /leads/scans': response.respond };
  const { listEdits } = await renderStaffScreen('LeadScanner', { responses });
  await scanCode();
  typeNote('Mine');

  response.resolve({ lead: { ...SAMPLE_LEAD, note: 'Theirs' }, isNew: false });
  await advanceTime();
  await pressTopButton('Save and scan next');

  expect(listEdits()).toMatchObject([{ baseNote: '', note: 'Mine' }]);
});

test('a list response that predates a scan does not drop the lead', async () => {
  const response = createDeferredResponse();
  await renderStaffScreen('LeadScanner', {
    responses: { 'GET /leads': response.respond },
  });
  await scanCode();
  await pressTopButton('Save lead');

  response.resolve([]);
  await advanceTime();

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
});

test('a failed upload is retried with the same operation id', async () => {
  const responses = {
    'POST /leads/scans': createErrorResponse(503, 'service_unavailable'),
  };
  const { listScans } = await renderStaffScreen('LeadScanner', { responses });
  await scanCode();

  await advanceTime(10000);

  const [firstScan] = listScans();
  expect(listScans()).toEqual([firstScan, firstScan]);
});

test('an unsynced scan stays in storage when the token is revoked', async () => {
  const responses = {
    'POST /leads/scans': createErrorResponse(401, 'invalid_token'),
  };
  const { adapters, account } = await renderStaffScreen('LeadScanner', {
    responses,
  });

  await scanCode();

  expect(adapters.tokenStore.clear).toHaveBeenCalled();
  expect(adapters.storage.entries.get(`leadQueue:${account.id}`)).toContain(
    BADGE_CODE,
  );
});

test('without camera permission a typed code is captured', async () => {
  const permissions = {
    ...createFakeAdapters().permissions,
    request: async () => 'denied',
  };
  const { listScans } = await renderStaffScreen('LeadScanner', {
    adapters: { permissions },
  });

  fireEvent.changeText(screen.getByLabelText('Badge code'), 'k7m4q x9trd');
  await pressTopButton('Add lead');

  expect(screen.getByText('The camera is turned off')).toBeOnTheScreen();
  expect(listScans()).toMatchObject([{ code: BADGE_CODE, source: 'manual' }]);
});

test('a camera that fails offers typing the code', async () => {
  await renderStaffScreen('LeadScanner');

  fireEvent(screen.getByTestId('scanner'), 'error');

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  expect(screen.getByLabelText('Badge code')).toBeOnTheScreen();
});

test('the camera resumes after returning from another screen', async () => {
  await renderStaffScreen('LeadScanner');
  const isCameraActive = () =>
    screen.getByTestId('scanner', { includeHiddenElements: true }).props
      .isActive;
  await openScreen('Reports');
  expect(isCameraActive()).toBe(false);

  await pressTopButton('Back');

  expect(isCameraActive()).toBe(true);
});

test('the back button returns from typing a code to the camera', async () => {
  const { adapters } = await renderStaffScreen('LeadScanner');
  await pressTopButton('Type the code');

  act(adapters.backButton.emitPress);

  expect(screen.getByTestId('scanner')).toBeOnTheScreen();
});
