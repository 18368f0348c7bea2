import { LOGINS, test } from '../support/fixtures.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

const LONG_NAME = 'Maximiliane Oyelaran-Featherstonehaugh I';

test('conversation list and General', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openTab('Chat');
  await phone.getButton(/^General/).waitFor();
  await phone.captureScreen('chat-list');

  await phone.getField('Search conversations').fill('zzz');
  await phone.captureScreen('chat-list-no-results');
  await phone.getField('Search conversations').fill('');

  await phone.pressButton(/^General/);
  await phone.getButton('Count me in!').waitFor();
  await phone.captureScreen('chat-general');

  await phone.pressButton('Count me in!');
  await phone.captureScreen('chat-general-options');
  await phone.pressButton('Report message');
  await phone.captureScreen('chat-general-report');
  await phone.getButton('Close').last().click();

  await phone.setOnline(false);
  await phone.getField('Message').fill('See you all at lunch');
  await phone.pressButton('Send');
  await phone.captureScreen('chat-general-offline');
});

test('direct conversation and blocks', async ({ openPhone, server }) => {
  const exhibitor = await server.signIn(LOGINS.exhibitor);
  await exhibitor.call('PATCH /me', { name: LONG_NAME });
  const phone = await openPhone(LOGINS.attendee);
  await phone.openTab('Chat');
  await phone.getButton(/^Maximiliane/).waitFor();
  await phone.captureScreen('chat-list-long-text');

  await phone.pressButton(/^Maximiliane/);
  await phone.getField('Message').fill(`https://example.org/${'a'.repeat(70)}`);
  await phone.pressButton('Send');
  await phone.captureScreen('chat-direct-long-text');

  await phone.getField('Message').fill('Too long. '.repeat(201));
  await phone.captureScreen('chat-direct-too-long');
  await phone.getField('Message').fill('');

  await phone.pressButton('Conversation options');
  await phone.captureScreen('chat-direct-options');
  await phone.pressButton(`Block ${LONG_NAME}`);
  await phone.confirmDialog('Block');
  await phone.getText(/You have blocked/).waitFor();
  await phone.getByRole('alert').waitFor({ state: 'hidden' });
  await phone.captureScreen('chat-direct-closed');

  await phone.openScreen('BlockedUsers');
  await phone.captureScreen('chat-blocked');
});

test('empty and denied states', async ({ openPhone, server }) => {
  const phone = await openPhone(LOGINS.speaker);
  await phone.openTab('Chat');
  await phone.getText('No direct messages yet').waitFor();
  await phone.captureScreen('chat-list-empty');

  const attendee = await server.findUser('Dr Maya Lind');
  await phone.openScreen('Conversation', { userId: attendee.id });
  await phone.getText('Say hello to Maya').waitFor();
  await phone.captureScreen('chat-direct-empty');

  await phone.openScreen('BlockedUsers');
  await phone.captureScreen('chat-blocked-empty');

  const newAttendee = await server.findUser('Noah Fischer');
  await phone.openScreen('Conversation', { userId: newAttendee.id });
  await phone.getText(/networking turned off/).waitFor();
  await phone.captureScreen('chat-direct-denied');
});

test('moderation', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.organizer);
  await phone.openScreen('Moderation');
  await phone.getButton('Restore').waitFor();
  await phone.captureScreen('chat-moderation');

  await phone.pressButton('Keep');
  await phone.pressButton('Restore');
  await phone.getText('Nothing to review').waitFor();
  await phone.captureScreen('chat-moderation-empty');
});

testScreenStates(LOGINS.attendee, [
  { name: 'chat-list', tab: 'Chat', path: '/conversations' },
  {
    name: 'chat-general',
    tab: 'Chat',
    path: '/conversations/*/messages*',
    prepare: phone => phone.pressButton(/^General/),
  },
  { name: 'chat-blocked', route: 'BlockedUsers', path: '/me/blocks' },
]);

testScreenStates(LOGINS.organizer, [
  {
    name: 'chat-moderation',
    route: 'Moderation',
    path: '/organizer/reported-messages',
  },
]);
