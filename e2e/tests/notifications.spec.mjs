import { expect, LOGINS, test } from '../support/fixtures.mjs';

const SESSION_TITLE = 'Who pays for prevention?';

test(
  'a reminder arrives 10 minutes before a scheduled session and opens it',
  { tag: '@acceptance-12' },
  async ({ openPhone, server }) => {
    const session = await server.findSession(SESSION_TITLE);
    await server.setTime('11:15:00');
    const phone = await openPhone(LOGINS.attendee, {
      beforeLoad: ({ page }) => page.clock.install(),
    });
    const banner = phone.getButton(`Notification: ${SESSION_TITLE}`);
    await phone.page.waitForFunction(
      id =>
        window.preview?.adapters.pushGateway.reminders.some(
          ({ sessionId }) => sessionId === id,
        ),
      session.id,
    );
    await phone.setOnline(false);

    await phone.page.clock.fastForward('04:00');
    await expect(banner).toBeHidden();
    await phone.page.clock.fastForward('01:00');
    await expect(banner).toContainText('Starts at 11:30 · Stage B');
    await banner.click();

    await expect(phone.getText(session.description)).toBeVisible();
  },
);

test('the server records the reminder under the id that the phone scheduled', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(LOGINS.attendee);
  const scheduled = await phone.page.waitForFunction(
    () => window.preview?.adapters.pushGateway.reminders[0],
  );
  const { id, title, body } = await scheduled.jsonValue();

  await server.setTime('11:20:00');
  await server.runJobs();

  const inbox = await phone.account.call('GET /me/notifications');
  expect(inbox).toContainEqual(expect.objectContaining({ id, title, body }));
});

test('an announcement reaches an open app, the inbox and the mailbox', async ({
  openPhone,
  server,
}) => {
  const speaker = await openPhone(LOGINS.speaker);
  await speaker.openScreen('Inbox');
  const organizer = await openPhone(LOGINS.organizer);
  await organizer.openScreen('Announcements');

  await organizer.pressButton('New announcement');
  await organizer.getByRole('radio', 'Speakers').click();
  await organizer.getField('Headline').fill('Group photo');
  await organizer.getField('Message').fill('On the terrace at 13:00.');
  await organizer.getByRole('switch', 'Also send by e-mail').click();
  await organizer.pressButton('Send to 40 people');
  await organizer.confirmDialog('Send');

  await expect(organizer.getText('Announcement sent')).toBeVisible();
  await expect(speaker.getText('On the terrace at 13:00.')).toBeVisible();
  await expect.poll(() => server.call('GET /dev/mail')).toHaveLength(40);
});
