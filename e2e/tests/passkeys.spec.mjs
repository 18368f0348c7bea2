import { expect, LOGINS, test } from '../support/fixtures.mjs';

async function openPhoneWithPasskey(openPhone) {
  const phone = await openPhone(LOGINS.attendee);
  await phone.addAuthenticator();
  await phone.openScreen('Passkeys');
  await phone.getButton('Add a passkey').last().click();
  await phone.getText(/Not used yet/).waitFor();
  return phone;
}

/** Revokes the phone's token, which returns the app to Sign-in. */
async function signOutAndUsePasskey(phone) {
  await phone.account.call('POST /auth/sign-out');
  await phone.pressButton('Use a passkey');
}

test('a registered passkey signs its owner in', async ({ openPhone }) => {
  const phone = await openPhoneWithPasskey(openPhone);

  await signOutAndUsePasskey(phone);

  await phone.openScreen('Passkeys');
  await expect(phone.getText(/Last used 14 May/)).toBeVisible();
});

test('a removed passkey is refused', async ({ openPhone }) => {
  const phone = await openPhoneWithPasskey(openPhone);
  await phone.pressButton('Remove Passkey');
  await phone.confirmDialog('Remove');
  await phone.getText(/Not used yet/).waitFor({ state: 'hidden' });

  await signOutAndUsePasskey(phone);

  await expect(phone.getText(/That passkey has been removed/)).toBeVisible();
});
