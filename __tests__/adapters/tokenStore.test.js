import * as Keychain from 'react-native-keychain';

import { tokenStore } from '../../src/adapters/tokenStore';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuth' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
  };
});

const LOGIN = { token: 'token', userId: 'user' };

test('a saved login is loaded', async () => {
  await tokenStore.save(LOGIN);

  expect(await tokenStore.load()).toEqual(LOGIN);
});

test('a cleared login loads as null', async () => {
  await tokenStore.save(LOGIN);

  await tokenStore.clear();

  expect(await tokenStore.load()).toBeNull();
});

test('the token is bound to this phone', async () => {
  await tokenStore.save(LOGIN);

  const [, , options] = Keychain.setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('thisDeviceOnly');
});

test('a write that the keychain declines is an error', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStore.save(LOGIN)).rejects.toThrow('did not store');
});
