import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { openScreen, pressButton, renderApp } from '../../support/renderApp';
import { createSample } from '../../support/samples';

const workshop = createSample('Session', {
  type: 'workshop',
  capacity: 10,
  start: '2027-05-14T12:00:00Z',
  end: '2027-05-14T13:00:00Z',
});

test('a confirmed seat is shown even if the schedule fails to reload', async () => {
  const respondWithSchedule = jest
    .fn(() => createErrorResponse(429, 'rate_limited'))
    .mockReturnValueOnce({ items: [], reservedSessionIds: [], waitlist: [] });
  await renderApp({
    responses: {
      'GET /sessions': [workshop],
      'GET /me/schedule': respondWithSchedule,
    },
  });
  await openScreen('SessionDetail', { sessionId: workshop.id });

  await pressButton('Reserve a seat');

  expect(screen.getByText('Cancel my seat')).toBeOnTheScreen();
});
