import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample } from '../../support/samples';

const STAR_OPERATION = 'PUT /me/schedule/{session_id}';
const session = createSample('Session', {
  title: 'Sleep',
  end: '2027-05-14T10:00:00Z',
});

async function starSession(starResponse) {
  const app = await renderApp({
    responses: {
      'GET /sessions': [session],
      'GET /me/schedule': { items: [], reservedSessionIds: [], waitlist: [] },
      [STAR_OPERATION]: starResponse,
    },
  });
  await openScreen('SessionDetail', { sessionId: session.id });
  fireEvent.press(screen.getByLabelText('Add to my schedule: Sleep'));
  await advanceTime();
  return app;
}

function dropConnection() {
  throw new Error('Network Error');
}

function countStarRequests(requests) {
  return requests.filter(({ operation }) => operation === STAR_OPERATION)
    .length;
}

test('a star stays set while its request fails', async () => {
  await starSession(dropConnection);

  expect(
    screen.getByLabelText('Remove from my schedule: Sleep'),
  ).toBeOnTheScreen();
});

test('a dropped star request is retried', async () => {
  const { requests } = await starSession(dropConnection);

  await advanceTime(1000);

  expect(countStarRequests(requests)).toBe(2);
});

test('a refused star is rolled back', async () => {
  await starSession(createErrorResponse(404, 'not_found'));

  expect(screen.getByLabelText('Add to my schedule: Sleep')).toBeOnTheScreen();
});

test('a pending star is not sent after sign-out', async () => {
  const { requests, socket } = await starSession(dropConnection);

  act(() => socket.emit('auth:revoked'));
  await advanceTime(60000);

  expect(countStarRequests(requests)).toBe(1);
});
