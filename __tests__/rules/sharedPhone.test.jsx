import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, installFakeApi } from '../support/fakeApi';
import { renderStaffScreen, SAMPLE_LEAD } from '../support/leadScreens';
import { advanceTime, openScreen, pressButton } from '../support/renderApp';
import { SAMPLE_EVENT } from '../support/samples';

const CACHE_WRITE_DELAY_MS = 2000;

/** Leaves a cached lead and an unsynced scan behind, and signs a colleague in. */
async function switchUser() {
  const { account, adapters, socket } = await renderStaffScreen('LeadScanner', {
    responses: {
      'GET /leads': [SAMPLE_LEAD],
      'POST /leads/scans': createErrorResponse(503, 'service_unavailable'),
    },
  });
  fireEvent(screen.getByTestId('scanner'), 'scan', 'K7M4QX9TRD');
  await advanceTime(CACHE_WRITE_DELAY_MS);
  act(() => socket.emit('auth:revoked'));
  await advanceTime();

  const colleague = { ...account, id: 'colleague', name: 'Elena Rossi' };
  const requests = installFakeApi({
    'GET /event': SAMPLE_EVENT,
    'GET /me': colleague,
    // Never answered, so that the screen shows only what the phone holds.
    'GET /leads': () => new Promise(() => {}),
    'POST /auth/verify': { accessToken: 'second-token', user: colleague },
  });
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'elena@example.org');
  await pressButton('Send me a code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '481902');
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await openScreen('Leads');
  return { firstUser: account, storage: adapters.storage, requests };
}

test('the next user sees no cached lead and no unsynced scan', async () => {
  await switchUser();

  expect(screen.getByRole('button', { name: 'Reports' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/Priya Nair|K7M4Q/)).toEqual([]);
});

test('the previous user’s scan is kept, and not sent with the next token', async () => {
  const { firstUser, storage, requests } = await switchUser();

  await advanceTime(60000);

  expect(requests.map(({ operation }) => operation)).not.toContain(
    'POST /leads/scans',
  );
  expect(storage.entries.get(`leadQueue:${firstUser.id}`)).toContain('K7M4Q');
});
