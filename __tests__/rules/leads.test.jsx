import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../support/fakeApi';
import { renderStaffScreen } from '../support/leadScreens';
import { advanceTime, openScreen } from '../support/renderApp';
import { NOW } from '../support/samples';

const HOUR_MS = 3600000;

async function scanBadge() {
  fireEvent(screen.getByTestId('scanner'), 'scan', 'K7M4QX9TRD');
  await advanceTime();
}

test('the camera is not requested before the first scan', async () => {
  const { adapters } = await renderStaffScreen('Leads');
  expect(adapters.permissions.request).not.toHaveBeenCalledWith('camera');

  await openScreen('LeadScanner');

  expect(adapters.permissions.request).toHaveBeenCalledWith('camera');
});

test('a scan has the server’s time on a phone whose clock is wrong', async () => {
  const { listScans, socket } = await renderStaffScreen('LeadScanner');
  jest.setSystemTime(Date.parse(NOW) - 3 * HOUR_MS);
  act(() => socket.emit('connect'));
  await advanceTime();

  await scanBadge();

  const [{ capturedAt }] = listScans();
  expect(capturedAt).toMatch(/^2027-05-14T08:42/);
});

test('Reports says that this phone has an unsynced scan', async () => {
  const failure = createErrorResponse(503, 'service_unavailable');
  await renderStaffScreen('LeadScanner', {
    responses: { 'POST /leads/scans': failure },
  });
  await scanBadge();

  await openScreen('Reports');

  expect(screen.getByText(/1 lead on this phone has not/)).toBeOnTheScreen();
});
