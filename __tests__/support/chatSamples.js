import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { advanceTime, openScreen, renderApp } from './renderApp';
import { createSample } from './samples';

export const PAGE_SIZE = 30;
export const PRIYA = createSample('Person', {
  id: 'priya',
  name: 'Priya Nair',
});

export function createMessage(sequence, overrides) {
  const conversationId = overrides?.conversationId ?? 'general';
  return createSample('Message', {
    id: `${conversationId}-${sequence}`,
    conversationId,
    sequence,
    revision: sequence,
    author: PRIYA,
    text: `Message ${sequence}`,
    ...overrides,
  });
}

export function createSummary(id, lastSequence, lastReadSequence) {
  const isGeneral = id === 'general';
  return {
    id,
    type: isGeneral ? 'general' : 'direct',
    otherPerson: isGeneral ? null : PRIYA,
    lastMessage: createMessage(lastSequence, { conversationId: id }),
    lastReadSequence,
  };
}

/** Returns the latest page of General when it holds `messageCount` messages. */
export function createPage(messageCount) {
  const length = Math.min(PAGE_SIZE, messageCount);
  const messages = Array.from({ length }, (_item, index) =>
    createMessage(messageCount - length + index + 1),
  );
  return { messages, revision: messageCount };
}

/** Renders the app with two read messages in General. `receive` delivers a socket event. */
export async function renderChat({ responses, ...options } = {}) {
  const app = await renderApp({
    ...options,
    responses: {
      'GET /conversations': [createSummary('general', 2, 2)],
      'GET /conversations/{conversation_id}': {
        ...createSummary('general', 2, 2),
        closedReason: null,
      },
      'GET /conversations/{conversation_id}/messages': createPage(2),
      'GET /me/blocks': [],
      ...responses,
    },
  });
  async function receive(eventName, payload) {
    act(() => {
      app.socket.emit(eventName, payload);
    });
    await advanceTime();
  }
  /** Returns the chat requests since the previous call. */
  function takeRequests() {
    return app.requests
      .splice(0)
      .filter(request => request.url.startsWith('/conversations'));
  }
  return { ...app, receive, takeRequests };
}

export async function renderGeneral(options) {
  const app = await renderChat(options);
  await openScreen('Conversation', { conversationId: 'general' });
  return app;
}

function getRowOffset(element) {
  return (
    StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent)
  );
}

/** Returns the texts from top to bottom. FlashList recycles rows, so their tree order differs. */
export function listShownTexts() {
  return screen
    .getAllByText(/^Message \d+$/)
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map(text => text.props.children);
}
