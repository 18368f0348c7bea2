import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { expect, LOGINS, test } from '../support/fixtures.mjs';

async function openGeneral(openPhone, email) {
  const phone = await openPhone(email);
  await phone.openTab('Chat');
  await phone.pressButton(/^General/);
  await phone.getButton('Count me in!').waitFor();
  return phone;
}

async function sendText(phone, text) {
  await phone.getField('Message').fill(text);
  await phone.pressButton('Send');
}

/** Sends `texts` to `conversationId` over a socket of `account`. */
async function sendAs(server, account, conversationId, texts) {
  const auth = { token: account.token };
  const socket = io(server.url, { auth, transports: ['websocket'] });
  for (const text of texts) {
    const payload = { id: randomUUID(), conversationId, text };
    await socket.emitWithAck('message:send', payload);
  }
  socket.disconnect();
}

test(
  'a General message appears for another user within 3 seconds',
  { tag: '@acceptance-08' },
  async ({ openPhone }) => {
    const reader = await openGeneral(openPhone, LOGINS.secondAttendee);
    const author = await openGeneral(openPhone, LOGINS.attendee);

    await sendText(author, 'Hello');

    await expect(reader.getButton('Hello')).toBeInViewport({ timeout: 3000 });
  },
);

test('a phone that was offline catches up and can retry its message', async ({
  openPhone,
  server,
}) => {
  const phone = await openGeneral(openPhone, LOGINS.attendee);
  await phone.setOnline(false);
  await sendText(phone, 'Text 3');
  await expect(phone.getText('Not sent. You are offline')).toBeVisible();
  const speaker = await server.signIn(LOGINS.speaker);
  const [general] = await speaker.call('GET /conversations');
  await sendAs(server, speaker, general.id, ['Text 1', 'Text 2']);

  await phone.setOnline(true);
  await phone.pressButton('Retry');

  for (const text of ['Text 1', 'Text 2', 'Text 3']) {
    await expect(phone.getButton(text)).toBeInViewport();
  }
});

test('a long direct conversation is counted, read and paged', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(LOGINS.speaker);
  const author = await server.signIn(LOGINS.attendee);
  const { id } = await author.call('POST /conversations', {
    userId: phone.account.user.id,
  });
  const texts = Array.from({ length: 55 }, (_item, index) => `Text ${index}`);
  await sendAs(server, author, id, texts);
  await expect(phone.getByRole('tab', 'Chat, 55 new')).toBeVisible();

  await phone.openTab('Chat');
  await phone.pressButton(/^Dr Maya Lind/);
  await expect(phone.getButton('Text 54')).toBeInViewport();
  await phone.getButton('Text 54').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -900);
    await expect(phone.getButton('Text 0')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await phone.pressButton('Go to the latest message');
  await expect(phone.getButton('Text 54')).toBeInViewport();

  await phone.pressButton('Back');
  await expect(phone.getByRole('tab', 'Chat')).toBeVisible();
});

test('an organizer suspends the author of a reported message and deletes it', async ({
  openPhone,
}) => {
  const reporter = await openGeneral(openPhone, LOGINS.attendee);
  await reporter.pressButton('Count me in!');
  await reporter.pressButton('Report message');
  await reporter.pressButton('Spam or advertising');
  await reporter.getText(/organizers will review it/).waitFor();

  const organizer = await openPhone(LOGINS.organizer);
  await organizer.openScreen('Moderation');
  await organizer.pressButton('Restore');
  await organizer.getText('2 to review').waitFor();
  await organizer.getButton('Keep').first().click();
  await organizer.getText('1 to review').waitFor();
  await organizer.pressButton('Suspend author');
  await organizer.confirmDialog('Suspend');
  await expect(organizer.getText('Author suspended')).toBeVisible();
  await organizer.pressButton('Delete');
  await organizer.confirmDialog('Delete');

  await expect(organizer.getText('Nothing to review')).toBeVisible();
  await expect(reporter.getText('Removed by an organizer')).toBeVisible();
});
