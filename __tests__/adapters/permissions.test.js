import { Platform } from 'react-native';
import * as library from 'react-native-permissions';

import { permissions } from '../../src/adapters/permissions';
import { storage } from '../../src/adapters/storage';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('../../src/adapters/storage', () => ({
  storage: require('../support/fakeAdapters').createMemoryStorage(),
}));

function setSystemResult(result) {
  const answerAll = async names =>
    Object.fromEntries(names.map(name => [name, result]));
  library.checkMultiple.mockImplementation(answerAll);
  library.requestMultiple.mockImplementation(answerAll);
}

beforeEach(() => {
  jest.clearAllMocks();
  storage.entries.clear();
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the system result %s is checked as %s', async (result, expected) => {
  setSystemResult(result);

  expect(await permissions.check('camera')).toBe(expected);
});

test('a refused permission is no longer undetermined', async () => {
  setSystemResult('denied');

  await permissions.request('camera');

  expect(await permissions.check('camera')).toBe('denied');
});

test('an approximate location suffices', async () => {
  library.requestMultiple.mockResolvedValue({
    fine: 'denied',
    coarse: 'granted',
  });

  expect(await permissions.request('location')).toBe('granted');
});

test('notifications are requested through their own call', async () => {
  library.requestNotifications.mockResolvedValue({ status: 'blocked' });

  expect(await permissions.request('notifications')).toBe('denied');
});

test('picking a photo needs a permission on iOS only', async () => {
  setSystemResult('blocked');

  expect(await permissions.request('photos')).toBe(
    Platform.select({ ios: 'denied', android: 'granted' }),
  );
});

test.each([
  [28, ['android.permission.WRITE_EXTERNAL_STORAGE']],
  [29, []],
])('saving at Android API level %i requests %j', async (level, expected) => {
  setSystemResult('granted');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(level);
  jest
    .spyOn(Platform, 'select')
    .mockImplementationOnce(({ android }) => android);

  await permissions.request('gallery');

  expect(library.requestMultiple.mock.calls.flat(2)).toEqual(expected);
});
