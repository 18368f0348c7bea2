import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample } from '../../support/samples';

const SESSION = createSample('Session', {
  type: 'talk',
  capacity: null,
  start: '2027-05-14T08:00:00Z',
  end: '2027-05-14T09:00:00Z',
});

async function openSession({ user, responses }) {
  await renderApp({
    user,
    responses: {
      'GET /sessions': [SESSION],
      'GET /me/ratings': [],
      ...responses,
    },
  });
  await openScreen('SessionDetail', { sessionId: SESSION.id });
}

test('a failed rating keeps its comment', async () => {
  const refusal = createErrorResponse(503, 'service_unavailable');
  await openSession({
    responses: { 'PUT /sessions/{session_id}/rating': refusal },
  });

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Clear');
  fireEvent.press(screen.getByRole('button', { name: 'Send rating' }));
  await advanceTime();

  expect(screen.getByText(/The summit is busy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue(
    'Clear',
  );
});

test('a rating past its deadline is read-only', async () => {
  const rating = createSample('Rating', {
    editableUntil: '2027-05-13T22:00:00Z',
  });

  await openSession({ responses: { 'GET /me/ratings': [rating] } });

  expect(screen.getByText('Your rating')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Your rating/ })).toBeNull();
});

test('a speaker gets the summary instead of the stars', async () => {
  await openSession({ user: { id: SESSION.speakerIds[0] } });

  expect(screen.getByText('Ratings')).toBeOnTheScreen();
  expect(screen.queryByText('Rate this session')).toBeNull();
});
