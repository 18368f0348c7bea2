import { LOGINS, test } from '../support/fixtures.mjs';

const INBOX_PATH = '/me/notifications';
const HISTORY_PATH = '/organizer/announcements';

function answerWithEmptyList(phone, path) {
  return phone.page.route(phone.server.url + path, async route =>
    route.fulfill({ response: await route.fetch(), json: [] }),
  );
}

test('inbox and settings', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('Inbox');
  await phone.getText('The expo hall is open').waitFor();
  await phone.captureScreen('notifications-inbox');
  await phone.captureWithLargeText('notifications-inbox');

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

for (const [state, [intercept, expectedText]] of Object.entries({
  loading: [(phone, path) => phone.stallRequests(path), /Inbox|Announcements/],
  error: [(phone, path) => phone.failRequests(path), 'That didn’t load'],
  empty: [answerWithEmptyList, /^No.* yet$/],
})) {
  test(`lists ${state}`, async ({ openPhone }) => {
    const phone = await openPhone(LOGINS.organizer, {
      beforeLoad: newPhone =>
        Promise.all(
          [INBOX_PATH, HISTORY_PATH].map(path => intercept(newPhone, path)),
        ),
    });
    for (const routeName of ['Inbox', 'Announcements']) {
      await phone.openScreen(routeName);
      await phone.getText(expectedText).last().waitFor();
      await phone.captureScreen(
        `notifications-${routeName.toLowerCase()}-${state}`,
      );
    }
  });
}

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
