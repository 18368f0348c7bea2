import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample, SAMPLE_ID } from '../../support/samples';

async function renderReports(respondWithExport = () => ({ content: 'Text' })) {
  const app = await renderApp({
    user: { role: 'exhibitor', exhibitorId: SAMPLE_ID },
    responses: { 'GET /reports/exports/{export_id}': respondWithExport },
  });
  await openScreen('Reports');
  const countExports = () =>
    app.requests.filter(
      ({ operation }) => operation === 'POST /reports/exports',
    ).length;
  return { ...app, countExports };
}

async function startExport(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

test('progress shows until the export has been built', async () => {
  const contents = [null, 'Name'];
  const { adapters } = await renderReports(() => ({
    content: contents.shift(),
  }));

  await startExport('Export CSV');
  expect(screen.getByText('Collecting your leads…')).toBeOnTheScreen();
  await advanceTime(500);

  expect(adapters.files.writeText).toHaveBeenCalledWith(
    'leads-2027-05-14-1042.csv',
    'Name',
  );
});

test('one export serves both formats', async () => {
  const { adapters, countExports } = await renderReports();

  await startExport('Export CSV');
  await startExport('PDF report');

  expect(adapters.share.shareFile).toHaveBeenCalledTimes(2);
  expect(countExports()).toBe(1);
});

test('a changed lead causes a new export', async () => {
  const { socket, countExports } = await renderReports();
  await startExport('Export CSV');

  act(() => socket.emit('lead:changed', createSample('Lead')));
  await advanceTime();
  await startExport('Export CSV');

  expect(countExports()).toBe(2);
});

test('an export that is never built times out', async () => {
  await renderReports(() => ({ content: null }));

  await startExport('Export CSV');
  await advanceTime(60000);

  expect(screen.getByText(/This is taking too long/)).toBeOnTheScreen();
});
