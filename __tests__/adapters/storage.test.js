import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '../../src/adapters/storage.android';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const LARGE_VALUE = '語'.repeat(1500000);

async function listRowValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value ?? '');
}

beforeEach(() => AsyncStorage.clear());

test('an unknown key reads as null', async () => {
  expect(await storage.getItem('key')).toBeNull();
});

test('a 4.5 MB value is read back unchanged', async () => {
  await storage.setItem('key', LARGE_VALUE);

  expect((await storage.getItem('key')) === LARGE_VALUE).toBe(true);
});

test('no row exceeds the limit of Android', async () => {
  await storage.setItem('key', LARGE_VALUE);

  const rowSizes = (await listRowValues()).map(row => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test.each(['', 'a'])('no surrogate pair is split after "%s"', async prefix => {
  await storage.setItem('key', prefix + '🙂'.repeat(500000));

  const rows = await listRowValues();
  expect(rows.every(row => row.isWellFormed())).toBe(true);
});

test('a failed write leaves the previous value', async () => {
  await storage.setItem('key', 'previous');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));

  await expect(storage.setItem('key', LARGE_VALUE)).rejects.toThrow('full');

  expect(await storage.getItem('key')).toBe('previous');
});

test('concurrent writes end with the last value', async () => {
  storage.setItem('key', LARGE_VALUE);
  storage.setItem('key', 'last');

  expect(await storage.getItem('key')).toBe('last');
});

test('removal leaves no content of a longer, earlier value', async () => {
  await storage.setItem('key', LARGE_VALUE);
  await storage.setItem('key', 'short');

  await storage.removeItem('key');

  expect((await listRowValues()).join('')).toHaveLength(0);
});
