import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { openScreen, pressButton, renderApp } from '../../support/renderApp';
import { createSample, SAMPLE_ID } from '../../support/samples';

const workshop = createSample('Session', {
  type: 'workshop',
  capacity: 10,
  speakerIds: [SAMPLE_ID],
  start: '2027-05-14T12:00:00Z',
  end: '2027-05-14T13:00:00Z',
});

function renderAsSpeaker(reservedSessionIds = []) {
  return renderApp({
    user: { id: SAMPLE_ID },
    responses: {
      'GET /sessions': [workshop],
      'GET /me/schedule': { items: [], reservedSessionIds, waitlist: [] },
    },
  });
}

test('the agenda marks a speaker’s own session instead of offering a star', async () => {
  await renderAsSpeaker();

  await openScreen('Tabs', { screen: 'Agenda' });

  expect(screen.getByText('You’re speaking')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Add to my schedule/)).toBeNull();
});

test('the main action of a speaker’s own session opens its questions', async () => {
  await renderAsSpeaker();
  await openScreen('SessionDetail', { sessionId: workshop.id });

  await pressButton('See questions');

  expect(navigationRef.getCurrentRoute().name).toBe('Questions');
});

test('a speaker can cancel a seat in their own workshop', async () => {
  await renderAsSpeaker([workshop.id]);

  await openScreen('SessionDetail', { sessionId: workshop.id });

  expect(screen.getByText('Cancel my seat')).toBeOnTheScreen();
});
