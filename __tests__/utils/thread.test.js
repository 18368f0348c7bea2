import fc from 'fast-check';

import {
  applyLastMessages,
  getUnreadCount,
} from '../../src/utils/conversations';
import {
  applyChanges,
  applyMessages,
  applyOlderPage,
  createThread,
  listLoadedMessages,
} from '../../src/utils/thread';
import {
  createMessage,
  createPage,
  createSummary,
} from '../support/chatSamples';

const hiddenMessage = createMessage(3, { revision: 6, status: 'hidden' });
const events = [...[3, 4, 5].map(n => createMessage(n)), hiddenMessage];
const reorderedEvents = fc.shuffledSubarray([...events, ...events], {
  minLength: events.length * 2,
});

test('events give the same thread in any order and when repeated', () => {
  const property = fc.property(reorderedEvents, messages => {
    const thread = messages.reduce(
      (current, message) => applyMessages(current, [message]),
      createThread(createPage(2)),
    );

    expect(thread).toEqual({
      messages: [
        ...createPage(2).messages,
        hiddenMessage,
        events[1],
        events[2],
      ],
      firstSequence: 1,
      revision: 6,
      laterRevisions: [],
    });
  });
  fc.assert(property, { seed: 1 });
});

test('events give the same unread count in any order and when repeated', () => {
  const property = fc.property(reorderedEvents, messages => {
    const summaries = [createSummary('general', 2, 2)];

    const [summary] = applyLastMessages(summaries, messages, 'viewer');

    expect(getUnreadCount(summary)).toBe(3);
  });
  fc.assert(property, { seed: 1 });
});

test('the catch-up revision stops before a missing event', () => {
  const thread = applyMessages(createThread(createPage(2)), [createMessage(4)]);

  expect(thread).toMatchObject({ revision: 2, laterRevisions: [4] });
});

test('a change to an unloaded message stays out of the history', () => {
  const deletion = createMessage(5, { revision: 41, status: 'deleted' });

  const thread = applyMessages(createThread(createPage(40)), [deletion]);

  expect(listLoadedMessages(thread)).toEqual(createPage(40).messages);
});

test('an older page does not undo a deletion that overtook it', () => {
  const deletion = createMessage(5, { revision: 41, status: 'deleted' });
  const thread = applyMessages(createThread(createPage(40)), [deletion]);

  const extendedThread = applyOlderPage(thread, createPage(10).messages);

  expect(listLoadedMessages(extendedThread)[4]).toEqual(deletion);
});

test('an older page is dropped once the history has been replaced', () => {
  const changes = { ...createPage(500), replacesHistory: true };
  const thread = applyChanges(createThread(createPage(40)), changes);

  const result = applyOlderPage(thread, createPage(10).messages);

  expect(listLoadedMessages(result)).toEqual(changes.messages);
});
