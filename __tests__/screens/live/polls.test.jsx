import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample } from '../../support/samples';

const VOTE = 'POST /polls/{poll_id}/vote';
const POLL = createSample('Poll', {
  status: 'open',
  sessionId: null,
  question: 'Tea or coffee?',
  options: [
    { id: 'tea', label: 'Tea' },
    { id: 'coffee', label: 'Coffee' },
  ],
  myOptionId: null,
  results: null,
});

function createResults(voteCount) {
  return {
    pollId: POLL.id,
    voteCount,
    options: [
      { optionId: 'tea', voteCount, percentage: 100 },
      { optionId: 'coffee', voteCount: 0, percentage: 0 },
    ],
  };
}

async function openPoll(responses) {
  const app = await renderApp({
    responses: {
      'GET /polls/open': [POLL],
      'GET /polls/{poll_id}': POLL,
      ...responses,
    },
  });
  app.socket.emitWithAck.mockResolvedValue({ data: createResults(1) });
  await openScreen('Poll', { pollId: POLL.id });
  return app;
}

async function voteFor(label) {
  fireEvent.press(screen.getByRole('radio', { name: label }));
  fireEvent.press(screen.getByRole('button', { name: 'Vote' }));
  await advanceTime();
}

test('a poll that opens reaches Home and its own screen without a request', async () => {
  const { socket, requests } = await renderApp({
    responses: { 'GET /polls/open': [] },
  });
  requests.length = 0;

  act(() => socket.emit('poll:update', POLL));
  await advanceTime();
  fireEvent.press(screen.getByText('Tea or coffee?'));
  await advanceTime();

  expect(screen.getByRole('radio', { name: 'Tea' })).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('results that arrive out of order are ignored', async () => {
  const { socket } = await openPoll({ [VOTE]: createResults(1) });
  await voteFor('Tea');

  act(() => socket.emit('poll:results', createResults(9)));
  act(() => socket.emit('poll:results', createResults(8)));
  await advanceTime();

  expect(screen.getByText('9 votes')).toBeOnTheScreen();
});

test('a vote whose response was lost shows as cast', async () => {
  let storedPoll = POLL;
  await openPoll({
    'GET /polls/{poll_id}': () => storedPoll,
    [VOTE]() {
      storedPoll = { ...POLL, myOptionId: 'tea', results: createResults(1) };
      throw new Error('Connection reset.');
    },
  });

  await voteFor('Tea');

  expect(screen.getByLabelText('Tea, 100%, your vote')).toBeOnTheScreen();
});

test('a vote in a poll that has closed says so', async () => {
  await openPoll({ [VOTE]: createErrorResponse(409, 'poll_closed') });

  await voteFor('Tea');

  expect(screen.getByText('This poll has closed.')).toBeOnTheScreen();
});
