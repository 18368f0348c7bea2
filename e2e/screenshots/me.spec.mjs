import { LOGINS, test } from '../support/fixtures.mjs';
import { LONG_PROFILE } from '../support/samples.mjs';

const TEMPLATE_NAMES = ['Pulse', 'Portrait', 'Peak'];

async function captureTemplates(phone, state) {
  await phone.openScreen('ShareGraphic');
  for (const name of TEMPLATE_NAMES) {
    await phone.getByRole('radio', name).click();
    await phone.captureScreen(`me-graphic-${name.toLowerCase()}-${state}`);
  }
}

test('attendee', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    device: { deniedPermissions: ['gallery', 'notifications'] },
  });
  await phone.openTab('Me');
  await phone.captureScreen('me-tab-attendee');
  await phone.captureWithLargeText('me-tab-attendee');
  await phone.getButton('Delete account').scrollIntoViewIfNeeded();
  await phone.captureScreen('me-tab-settings');

  await phone.pressButton(/^Sign out/);
  await phone.captureScreen('me-tab-sign-out');
  await phone.confirmDialog('Cancel');

  await phone.openScreen('EventInfo');
  await phone.captureScreen('me-event-info');
  await phone.captureWithLargeText('me-event-info');

  await phone.openScreen('DeleteAccount');
  await phone.captureScreen('me-delete-account');
  await phone.captureWithLargeText('me-delete-account');
  await phone.pressButton('Delete my account');
  await phone.captureScreen('me-delete-account-confirmation');
  await phone.confirmDialog('Keep my account');

  await captureTemplates(phone, 'default');
  await phone.pressButton('Save');
  await phone.getButton('Open settings').waitFor();
  await phone.captureScreen('me-graphic-denied');
  await phone.captureWithLargeText('me-graphic');
});

test('long profile', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.speaker, {
    beforeLoad: ({ account }) => account.call('PATCH /me', LONG_PROFILE),
  });
  await phone.openTab('Me');
  await phone.getButton(/^My sessions/).waitFor();
  await phone.captureScreen('me-tab-long-text');
  await captureTemplates(phone, 'long-text');
});

for (const role of ['exhibitor', 'organizer']) {
  test(role, async ({ openPhone }) => {
    const phone = await openPhone(LOGINS[role]);
    await phone.openTab('Me');
    await phone.captureScreen(`me-tab-${role}`);
  });
}
