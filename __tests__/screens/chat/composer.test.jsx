import { fireEvent, screen } from '@testing-library/react-native';

import {
  createMessage,
  createSummary,
  renderGeneral,
} from '../../support/chatSamples';
import { openScreen, pressButton } from '../../support/renderApp';

const getInput = () => screen.getByLabelText('Message');

async function sendText(text) {
  fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

function listSentIds(socket) {
  return socket.emitWithAck.mock.calls.map(([_name, payload]) => payload.id);
}

test('an acknowledged message moves from the input to the thread', async () => {
  const { socket } = await renderGeneral();
  socket.emitWithAck.mockImplementation(async (_name, payload) => ({
    data: createMessage(3, payload),
  }));

  await sendText(' Hello ');

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('');
});

test('a message shows as sending until it is acknowledged', async () => {
  const { socket } = await renderGeneral();
  socket.emitWithAck.mockReturnValue(new Promise(() => {}));

  await sendText('Hello');

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test.each([
  ['empty', '  ', 'Write a message first.'],
  ['too long', 'x'.repeat(2001), 'Use 2000 characters or fewer.'],
])('%s text is refused and stays in the input', async (_name, text, reason) => {
  const { socket } = await renderGeneral();

  await sendText(text);

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(getInput().props.value).toBe(text);
  expect(listSentIds(socket)).toEqual([]);
});

test('a refused message stays in the input with the reason', async () => {
  const { socket } = await renderGeneral();
  const error = { code: 'sending_too_fast', status: 429 };
  socket.emitWithAck.mockResolvedValue({ error });

  await sendText('Hello');

  expect(screen.getByText(/Not sent. You are writing very/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Hello');
});

test('a retry repeats the message id', async () => {
  const { socket } = await renderGeneral();
  socket.emitWithAck.mockRejectedValue(new Error('Disconnected.'));
  await sendText('Hello');

  await pressButton('Retry');

  const [firstId, ...laterIds] = listSentIds(socket);
  expect(laterIds).toEqual([firstId]);
});

test('a message whose acknowledgement was lost leaves the input', async () => {
  const { socket, receive } = await renderGeneral();
  socket.emitWithAck.mockRejectedValue(new Error('Disconnected.'));
  await sendText('Hello');
  const [id] = listSentIds(socket);

  await receive('message:new', [createMessage(3, { id, text: 'Hello' })]);

  expect(getInput()).toHaveDisplayValue('');
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

test('a draft survives leaving the conversation', async () => {
  await renderGeneral();
  fireEvent.changeText(getInput(), 'Half a thought');

  await pressButton('Back');
  await openScreen('Conversation', { conversationId: 'general' });

  expect(getInput()).toHaveDisplayValue('Half a thought');
});

test('a closed conversation shows its messages and the reason', async () => {
  const conversation = {
    ...createSummary('direct', 2, 2),
    closedReason: 'recipient_deleted',
  };
  await renderGeneral({
    responses: { 'GET /conversations/{conversation_id}': conversation },
  });

  expect(screen.getByText('Message 2')).toBeOnTheScreen();
  expect(screen.getByText(/has deleted their account/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
