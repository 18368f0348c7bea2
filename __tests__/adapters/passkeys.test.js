import { Passkey } from 'react-native-passkey';

import { createPasskeys } from '../../src/adapters/passkeys';
import { getErrorMessage } from '../../src/utils/errorMessages';

jest.mock('react-native-passkey', () => ({
  Passkey: {
    isSupported: () => true,
    createPlatformKey: jest.fn(),
    getPlatformKey: jest.fn(),
  },
}));

const passkeys = createPasskeys('summit.example.org');

test('a build without a domain does not support passkeys', () => {
  expect(createPasskeys('').isSupported()).toBe(false);
});

test('a created credential is returned unchanged', async () => {
  Passkey.createPlatformKey.mockImplementation(async ({ challenge }) => ({
    id: challenge,
  }));

  expect(await passkeys.create({ challenge: 'a' })).toEqual({ id: 'a' });
});

test('cancellation returns null', async () => {
  Passkey.getPlatformKey.mockRejectedValue({ error: 'UserCancelled' });

  expect(await passkeys.get({})).toBeNull();
});

test.each([
  ['CredentialAlreadyExists', /already has a passkey/],
  ['NoCreateOption', /screen lock/],
  ['NoCredentials', /no Health Summit passkey/],
  ['RequestFailed', /Something went wrong/],
])('the error %s is worded as %s', async (error, expectedMessage) => {
  Passkey.getPlatformKey.mockRejectedValue({ error });

  expect(await passkeys.get({}).catch(getErrorMessage)).toMatch(
    expectedMessage,
  );
});
