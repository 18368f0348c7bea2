import { LOGINS, test } from '../support/fixtures.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

test('passkeys', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.addAuthenticator();
  await phone.getButton('Not now').scrollIntoViewIfNeeded();
  await phone.captureScreen('passkeys-offer');

  await phone.openScreen('Passkeys');
  await phone.getText('Sign in without a code').waitFor();
  await phone.captureScreen('passkeys-list-empty');

  await phone.getButton('Add a passkey').last().click();
  await phone.getButton('Remove Passkey').waitFor();
  await phone.getText('Passkey added').waitFor({ state: 'hidden' });
  await phone.captureScreen('passkeys-list');

  await phone.pressButton('Remove Passkey');
  await phone.captureScreen('passkeys-list-remove');

  await phone.confirmDialog('Remove');
  await phone.getButton('Remove Passkey').waitFor({ state: 'hidden' });
  await phone.account.call('POST /auth/sign-out');
  await phone.pressButton('Use a passkey');
  await phone.getText(/That passkey has been removed/).waitFor();
  await phone.captureScreen('passkeys-sign-in-error');
});

testScreenStates(LOGINS.attendee, [
  { name: 'passkeys-list', route: 'Passkeys', path: '/me/passkeys' },
]);
