import { screen } from '@testing-library/react-native';

import {
  createMessage,
  createPage,
  createSummary,
  listShownTexts,
  PAGE_SIZE,
  PRIYA,
  renderChat,
  renderGeneral,
} from '../../support/chatSamples';
import { advanceTime, pressButton } from '../../support/renderApp';

const MESSAGES = 'GET /conversations/{conversation_id}/messages';
const CHANGES = 'GET /conversations/{conversation_id}/changes';

function createChanges(messages, revision) {
  return { messages, revision, replacesHistory: false };
}

test('General messages appear without a request', async () => {
  const { receive, requests } = await renderGeneral();
  requests.length = 0;

  await receive('message:new', [createMessage(4)]);
  await receive('message:new', [createMessage(3), createMessage(5)]);
  await advanceTime(10000);

  expect(listShownTexts()).toEqual([1, 2, 3, 4, 5].map(n => `Message ${n}`));
  expect(requests).toEqual([]);
});

test('leaving the thread saves one read mark', async () => {
  const { receive, takeRequests } = await renderGeneral();
  takeRequests();
  await receive('message:new', [createMessage(3)]);
  await receive('message:new', [createMessage(4)]);

  await pressButton('Back');

  expect(takeRequests()).toMatchObject([
    { url: '/conversations/general/read-mark', body: { sequence: 4 } },
  ]);
});

test('a reconnect applies missed messages and deletions', async () => {
  const deletion = createMessage(1, { revision: 4, status: 'deleted' });
  const { receive } = await renderGeneral({
    responses: { [CHANGES]: createChanges([deletion, createMessage(3)], 4) },
  });

  await receive('connect');

  expect(listShownTexts()).toEqual(['Message 2', 'Message 3']);
  expect(screen.getByText('Removed by an organizer')).toBeOnTheScreen();
});

test('an event that never arrives is fetched', async () => {
  const { receive, takeRequests } = await renderGeneral({
    responses: { [CHANGES]: createChanges(createPage(4).messages.slice(2), 4) },
  });
  takeRequests();

  await receive('message:new', [createMessage(4)]);
  await advanceTime(6000);

  expect(takeRequests()).toMatchObject([{ query: { afterRevision: 2 } }]);
  expect(listShownTexts()).toEqual([1, 2, 3, 4].map(n => `Message ${n}`));
});

test('a message that overtakes the first page is kept', async () => {
  const respondLate = () =>
    new Promise(resolve => setTimeout(resolve, 1000, createPage(2)));
  const { receive } = await renderGeneral({
    responses: { [MESSAGES]: respondLate },
  });

  await receive('message:new', [createMessage(3)]);
  await advanceTime(1000);

  expect(listShownTexts()).toEqual([1, 2, 3].map(n => `Message ${n}`));
});

test('10,000 messages open with the requests and rows of 100', async () => {
  async function measureOpening(messageCount) {
    const { takeRequests } = await renderGeneral({
      responses: { [MESSAGES]: createPage(messageCount) },
    });
    const cost = {
      requestCount: takeRequests().length,
      rowCount: listShownTexts().length,
    };
    screen.unmount();
    return cost;
  }

  const shortThreadCost = await measureOpening(100);

  expect(await measureOpening(10000)).toEqual(shortThreadCost);
  expect(shortThreadCost.rowCount).toBeLessThanOrEqual(PAGE_SIZE);
});

test('General hides the text of a blocked person', async () => {
  await renderGeneral({ responses: { 'GET /me/blocks': [PRIYA] } });

  expect(screen.queryByText('Message 1')).toBeNull();
  expect(screen.getAllByText(/someone you blocked/)).toHaveLength(2);
});

describe('an incoming direct message', () => {
  const message = createMessage(2, { conversationId: 'direct' });
  const conversations = [
    createSummary('general', 9, 0),
    createSummary('direct', 1, 0),
  ];

  test('is counted on the tab, without General', async () => {
    const { receive } = await renderChat({
      responses: { 'GET /conversations': conversations },
    });

    await receive('message:new', [message]);

    expect(screen.getByRole('tab', { name: 'Chat, 2 new' })).toBeOnTheScreen();
  });

  test('adds its new conversation to the list', async () => {
    const listResponse = jest
      .fn(() => conversations)
      .mockReturnValueOnce(conversations.slice(0, 1));
    const { receive } = await renderChat({
      responses: { 'GET /conversations': listResponse },
    });

    await receive('message:new', [conversations[1].lastMessage]);

    expect(screen.getByRole('tab', { name: 'Chat, 1 new' })).toBeOnTheScreen();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with the setting %s shows %i toast', async (messages, expectedCount) => {
    const { receive } = await renderChat({
      responses: { 'GET /me/notification-settings': { messages } },
    });

    await receive('message:new', [message]);

    expect(screen.queryAllByText('Priya Nair: Message 2')).toHaveLength(
      expectedCount,
    );
  });
});
