import { LOGINS, test } from '../support/fixtures.mjs';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getText(/Congress Centre/).waitFor();
  await phone.captureScreen('auth-email');
  await phone.captureWithLargeText('auth-email');

  await phone.getField('E-mail').fill('stranger@example.org');
  await phone.pressButton('Send me a code');
  await phone.getText('Not registered for this event').waitFor();
  await phone.captureScreen('auth-email-error');

  await phone.getField('E-mail').fill(LOGINS.attendee);
  await phone.pressButton('Send me a code');
  await phone.getField('6-digit code').fill('481');
  await phone.captureScreen('auth-code');
  await phone.captureWithLargeText('auth-code');
  await phone.getField('6-digit code').fill('000000');
  await phone.getText(/That code is not right/).waitFor();
  await phone.captureScreen('auth-code-error');

  await phone.setOnline(false);
  await phone.getField('6-digit code').fill('111111');
  await phone.captureScreen('auth-code-offline');
});

test('onboarding', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.newAttendee);
  await phone.getField('Name').waitFor();
  await phone.captureScreen('auth-onboarding-details');
  await phone.captureWithLargeText('auth-onboarding-details');

  await phone.pressButton('Continue');
  await phone.getByRole('checkbox', 'Wearables').first().click();
  await phone.captureScreen('auth-onboarding-interests');

  await phone.pressButton('Continue');
  await phone.pressButton('Finish');
  await phone.captureScreen('auth-onboarding-privacy');
  await phone.captureWithLargeText('auth-onboarding-privacy');

  await phone.pressButton('Read the code of conduct');
  await phone.captureScreen('auth-onboarding-conduct');
});

test('profile', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    device: { deniedPermissions: ['photos'] },
  });
  await phone.openScreen('EditProfile');
  await phone.captureScreen('auth-profile');
  await phone.captureWithLargeText('auth-profile');

  await phone.pressButton('Add a photo');
  await phone.captureScreen('auth-profile-denied');

  await phone.getField('Name').fill('');
  await phone.pressButton('Save');
  await phone.captureScreen('auth-profile-error');
});

test('first start without a connection', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    device: { isOnline: false },
  });
  await phone.getText(/as soon as you are connected/).waitFor();
  await phone.captureScreen('auth-startup-offline');
});

test('first start while loading and after a failure', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    beforeLoad: newPhone => newPhone.stallRequests('/me'),
  });
  await phone.captureScreen('auth-startup-loading');

  await phone.failRequests('/me');
  await phone.getText('That didn’t load').waitFor();
  await phone.captureScreen('auth-startup-error');
});

test('before the event is set up', async ({ openPhone, server }) => {
  const phone = await openPhone(LOGINS.attendee, {
    beforeLoad: ({ page }) =>
      page.route(`${server.url}/event`, async route =>
        route.fulfill({
          response: await route.fetch(),
          status: 404,
          json: { code: 'event_not_configured' },
        }),
      ),
  });
  await phone.getText('The event is being prepared').waitFor();
  await phone.captureScreen('auth-event-pending');
});
