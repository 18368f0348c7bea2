import { expect, LOGINS, test } from '../support/fixtures.mjs';

test(
  'an unlisted e-mail is refused and gets no account',
  { tag: '@acceptance-01' },
  async ({ openPhone, server }) => {
    const phone = await openPhone();

    await phone.getField('E-mail').fill('stranger@example.org');
    await phone.pressButton('Send me a code');

    await expect(phone.getText('Not registered for this event')).toBeVisible();
    const users = await server.call('GET /dev/users');
    expect(users.map(user => user.email)).not.toContain('stranger@example.org');
  },
);

test('an incorrect code shows the reason and allows a resend', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.getField('E-mail').fill(LOGINS.attendee);
  await phone.pressButton('Send me a code');

  await phone.getField('6-digit code').fill('000000');

  await expect(phone.getText(/That code is not right/)).toBeVisible();
  await expect(phone.getButton('Resend code')).toBeEnabled();
});

test('a new participant signs in, completes onboarding and reaches Home', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signInWithCode(LOGINS.newAttendee);

  await phone.getField('Job title').fill('Nurse');
  await phone.pressButton('Continue');
  await phone.getText('Who should you meet?').waitFor();
  await phone.pressButton('Continue');
  await phone.getByRole('switch', 'I accept the code of conduct').click();
  await phone.pressButton('Finish');

  await expect(phone.getText('Good morning, Noah')).toBeVisible();
});

test('a revoked token signs the phone out and erases its cache', async ({
  openPhone,
}) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.waitUntilCached(LOGINS.attendee);

  await phone.account.call('POST /auth/sign-out');

  await expect(phone.getButton('Send me a code')).toBeVisible();
  const storedText = await phone.page.evaluate(() =>
    JSON.stringify(localStorage),
  );
  expect(storedText).not.toContain(LOGINS.attendee);
});
