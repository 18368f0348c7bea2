import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'com.healthsummit.app.login';

export const tokenStore = {
  /** Returns `{token, userId}`, or null if nobody is signed in. */
  async load() {
    const entry = await getGenericPassword({ service });
    return entry ? { token: entry.password, userId: entry.username } : null;
  },
  async save({ token, userId }) {
    const result = await setGenericPassword(userId, token, {
      service,
      // Readable when iOS starts the app on a locked phone, and never restored to another one.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the token.');
    }
  },
  clear: () => resetGenericPassword({ service }),
};
