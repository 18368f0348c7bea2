import { fireEvent, screen } from '@testing-library/react-native';

import openApi from '../../../server/openapi.json';
import { i18n } from '../../../src/i18n';
import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { NOW } from '../../support/samples';

const FILE = { name: 'guests.csv', size: 100 };
const UPLOAD = 'POST /organizer/imports';
const FETCH = 'GET /organizer/imports/{job_id}';
const FETCH_ROWS = 'GET /organizer/imports/{job_id}/rows';
const MATCH_COLUMN = 'PATCH /organizer/imports/{job_id}/columns';
const CONFIRM = 'POST /organizer/imports/{job_id}/confirmation';
const DISCARD = 'DELETE /organizer/imports/{job_id}';

function createJob(overrides, previewOverrides) {
  return {
    id: 'job-1',
    kind: 'participants',
    status: 'ready',
    updatedAt: NOW,
    error: null,
    counts: { add: 2, update: 1, skip: 1, unchanged: 0 },
    preview: {
      columns: [{ index: 0, header: 'Contact', example: 'ada@example.org' }],
      matches: [{ field: 'email', columnIndex: null }],
      missingFields: [],
      notes: [],
      lostSeatCount: 0,
      ...previewOverrides,
    },
    ...overrides,
  };
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1000);
}

/** Picks `file`, and returns a function that lists the requests for an operation. */
async function chooseFile(responses, file = FILE) {
  // Later picks are cancelled.
  const pickFile = jest.fn(async () => null).mockResolvedValueOnce(file);
  const { requests } = await renderApp({
    user: { role: 'organizer' },
    adapters: { filePicker: { pickFile } },
    responses: {
      [UPLOAD]: createJob({ status: 'reading', preview: null, counts: null }),
      [FETCH]: createJob(),
      [FETCH_ROWS]: [],
      ...responses,
    },
  });
  await openScreen('Import', { kind: 'participants' });
  await press('Choose a file');
  return operation => requests.filter(each => each.operation === operation);
}

test('a file over 10 MB is refused without an upload', async () => {
  const listRequests = await chooseFile({}, { ...FILE, size: 11e6 });

  expect(screen.getByText(/The limit is 10 MB/)).toBeOnTheScreen();
  expect(listRequests(UPLOAD)).toEqual([]);
});

test('a refused file shows the cause', async () => {
  const error = { code: 'import_malformed_csv', details: { line: 7 } };

  await chooseFile({ [FETCH]: createJob({ status: 'failed', error }) });

  expect(screen.getByText(/^Line 7 has a misplaced/)).toBeOnTheScreen();
});

test('an expired job asks for the file again and ends the polling', async () => {
  const listRequests = await chooseFile({
    [FETCH]: createErrorResponse(404, 'import_expired'),
  });

  await advanceTime(5000);

  expect(screen.getByText(/This preview has expired/)).toBeOnTheScreen();
  expect(listRequests(FETCH)).toHaveLength(1);
});

test('a skipped row shows its line and reason', async () => {
  const row = {
    line: 4,
    cells: { name: 'Bo Ek' },
    previousCells: {},
    notes: [{ code: 'missing_value', field: 'email', value: '' }],
  };
  await chooseFile({
    [FETCH_ROWS]: ({ query }) => (query.action === 'skip' ? [row] : []),
  });

  await press('Skip 1', 'radio');

  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('E-mail is empty.')).toBeOnTheScreen();
});

test('choosing a column sends the match', async () => {
  const listRequests = await chooseFile({ [MATCH_COLUMN]: createJob() });

  await press('Change columns');
  await press(/^E-mail/);
  await press(/^Contact/, 'radio');

  expect(listRequests(MATCH_COLUMN).map(request => request.body)).toEqual([
    { field: 'email', columnIndex: 0 },
  ]);
});

test('confirming shows the result', async () => {
  await chooseFile({ [CONFIRM]: createJob({ status: 'done', preview: null }) });

  await press('Import 3 people');

  expect(screen.getByText('Import complete')).toBeOnTheScreen();
});

test('an import that releases seats asks first', async () => {
  const listRequests = await chooseFile({
    [FETCH]: createJob({}, { lostSeatCount: 2 }),
  });

  await press('Import 3 people');

  expect(screen.getByText('Release 2 seats?')).toBeOnTheScreen();
  expect(listRequests(CONFIRM)).toEqual([]);
});

test('cancelling the picker keeps the preview', async () => {
  await chooseFile();

  await press('Replace the file');

  expect(screen.getByRole('button', { name: 'Import 3 people' })).toBeEnabled();
});

test('leaving the preview discards the uploaded file', async () => {
  const listRequests = await chooseFile();

  await press('Back');

  expect(listRequests(DISCARD)).toHaveLength(1);
});

test('every note of the server has a wording', () => {
  const codes = openApi.components.schemas.ImportNote.properties.code.enum;

  const unwordedCodes = codes.filter(
    code => !i18n.exists(`imports.notes.${code}`, { count: 2 }),
  );

  expect(unwordedCodes).toEqual([]);
});
