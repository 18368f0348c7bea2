import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample, SAMPLE_ID } from '../../support/samples';

const LIST = 'GET /sessions/{session_id}/questions';
const ASK = 'POST /sessions/{session_id}/questions';
const UPVOTE = 'PUT /questions/{question_id}/upvote';
const sessionId = SAMPLE_ID;

function createQuestion(text, upvoteCount) {
  return createSample('Question', {
    id: text,
    text,
    upvoteCount,
    upvoteVersion: 1,
    isMine: false,
    hasUpvoted: false,
  });
}

async function openQuestions({ responses, ...options } = {}) {
  const app = await renderApp({
    responses: {
      [LIST]: [createQuestion('First', 5), createQuestion('Second', 2)],
      'GET /sessions/{session_id}/polls': [],
      ...responses,
    },
    ...options,
  });
  await openScreen('Questions', { sessionId });
  return app;
}

async function emitEvent(socket, ...event) {
  act(() => socket.emit(...event));
  await advanceTime();
}

async function sendQuestion(text) {
  fireEvent.changeText(screen.getByLabelText('Ask a question'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await advanceTime();
}

function listSocketCalls(socket, eventName) {
  return socket.emitWithAck.mock.calls.filter(([name]) => name === eventName);
}

test('an upvote shows at once, and is rolled back when it is refused', async () => {
  let respond;
  const response = new Promise(resolve => (respond = resolve));
  await openQuestions({ responses: { [UPVOTE]: () => response } });

  fireEvent.press(screen.getByLabelText('Upvote, 2 upvotes: Second'));
  await advanceTime();
  expect(screen.getByLabelText('Upvote, 3 upvotes: Second')).toBeChecked();

  respond(createErrorResponse(404, 'not_found'));
  await advanceTime();
  expect(screen.getByLabelText('Upvote, 2 upvotes: Second')).not.toBeChecked();
});

test('an upvote total that arrives out of order is ignored', async () => {
  const { socket } = await openQuestions();

  for (const upvoteCount of [9, 8]) {
    const totals = [{ id: 'Second', upvoteCount, upvoteVersion: upvoteCount }];
    await emitEvent(socket, 'question:upvote', { sessionId, totals });
  }

  expect(screen.getByLabelText('Upvote, 9 upvotes: Second')).toBeOnTheScreen();
});

test('a question that arrives during a refetch survives the older response', async () => {
  let response = [];
  let respond;
  const { socket } = await openQuestions({
    responses: { [LIST]: () => response },
  });
  response = new Promise(resolve => (respond = resolve));
  await emitEvent(socket, 'connect');

  await emitEvent(socket, 'question:new', createQuestion('Late', 0));
  respond([createQuestion('Missed', 1)]);
  await advanceTime();

  expect(screen.getByText('Missed')).toBeOnTheScreen();
  expect(screen.getByText('Late')).toBeOnTheScreen();
});

test('each reconnect renews the subscription', async () => {
  const { socket } = await openQuestions();

  await emitEvent(socket, 'connect');

  expect(listSocketCalls(socket, 'session:watch')).toHaveLength(2);
});

test('leaving the screen ends the subscription', async () => {
  const { socket } = await openQuestions();
  socket.connected = true;

  act(() => navigationRef.goBack());
  await advanceTime(6000);

  expect(listSocketCalls(socket, 'session:unwatch')).toEqual([
    ['session:unwatch', { sessionId }],
  ]);
});

test('a question over 300 characters is refused without a request', async () => {
  const { requests } = await openQuestions();

  await sendQuestion('x'.repeat(301));

  expect(screen.getByText('Use 300 characters or fewer.')).toBeOnTheScreen();
  expect(requests.map(request => request.operation)).not.toContain(ASK);
});

test('a refused question stays in the input', async () => {
  await openQuestions({
    responses: { [ASK]: createErrorResponse(429, 'rate_limited') },
  });

  await sendQuestion('Why?');

  expect(screen.getByText(/That was a lot at once/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask a question')).toHaveDisplayValue('Why?');
});

test('an attendee gets no moderation buttons', async () => {
  await openQuestions();

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hide' })).toBeNull();
});
