import { randomUUID } from 'node:crypto';

import { LOGINS, test } from '../support/fixtures.mjs';
import { LONG_TITLE } from '../support/samples.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

const INBOX_PATH = '/me/notifications';
const HISTORY_PATH = '/organizer/announcements';

test('inbox and settings', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('Inbox');
  await phone.getText('The expo hall is open').waitFor();
  await phone.captureScreen('notifications-inbox');

  await phone.pressButton(/The expo hall is open/);
  await phone.captureScreen('notifications-inbox-announcement');
  await phone.pressButton('Done');

  await phone.pressButton('Notification settings');
  await phone.getByRole('switch', 'Messages').click();
  await phone.captureScreen('notifications-settings');

  await phone.setOnline(false);
  await phone.pressButton('Back');
  await phone.captureScreen('notifications-inbox-offline');
});

for (const [state, device] of Object.entries({
  denied: { deniedPermissions: ['notifications'] },
  'inexact-alarms': { hasExactAlarms: false },
})) {
  test(`settings ${state}`, async ({ openPhone }) => {
    const phone = await openPhone(LOGINS.attendee, { device });
    await phone.openScreen('NotificationSettings');
    await phone.getButton('Open settings').waitFor();
    await phone.captureScreen(`notifications-settings-${state}`);
  });
}

test('empty lists', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.organizer, {
    async beforeLoad(newPhone) {
      await newPhone.respondWithEmptyList(INBOX_PATH);
      await newPhone.respondWithEmptyList(HISTORY_PATH);
    },
  });
  for (const routeName of ['Inbox', 'Announcements']) {
    await phone.openScreen(routeName);
    await phone
      .getText(/^No.* yet$/)
      .last()
      .waitFor();
    await phone.captureScreen(`notifications-${routeName.toLowerCase()}-empty`);
  }
});

test('announcements', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.organizer);
  await phone.openScreen('Announcements');
  await phone.getText('The expo hall is open').waitFor();
  await phone.captureScreen('notifications-announcements');

  await phone.pressButton('New announcement');
  await phone.pressButton(/^Send to/);
  await phone.captureScreen('notifications-compose-invalid');

  await phone.getByRole('radio', 'Attendees').click();
  await phone.getField('Headline').fill('Lunch moves indoors');
  await phone.getField('Message').fill('It is raining. Please use the foyer.');
  await phone.getByRole('switch', 'Also send by e-mail').click();
  await phone.captureScreen('notifications-compose');

  await phone.pressButton(/^Send to/);
  await phone.captureScreen('notifications-compose-confirmation');
});

test('a long announcement', async ({ openPhone, server }) => {
  const title = LONG_TITLE.slice(0, 80);
  const organizer = await server.signIn(LOGINS.organizer);
  await organizer.call('POST /organizer/announcements', {
    id: randomUUID(),
    role: null,
    title,
    body: `${LONG_TITLE}. `.repeat(2),
    sendEmail: false,
  });
  const phone = await openPhone(LOGINS.organizer);
  for (const routeName of ['Inbox', 'Announcements']) {
    await phone.openScreen(routeName);
    await phone.getText(title).last().waitFor();
    await phone.captureScreen(
      `notifications-${routeName.toLowerCase()}-long-text`,
    );
  }
});

testScreenStates(LOGINS.attendee, [
  { name: 'notifications-inbox', route: 'Inbox', path: INBOX_PATH },
  {
    name: 'notifications-settings',
    route: 'NotificationSettings',
    path: '/me/notification-settings',
  },
]);

testScreenStates(LOGINS.organizer, [
  {
    name: 'notifications-announcements',
    route: 'Announcements',
    path: HISTORY_PATH,
  },
  {
    name: 'notifications-compose',
    route: 'NewAnnouncement',
    path: '/organizer/announcements/audiences',
  },
]);
