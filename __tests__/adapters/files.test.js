import * as fs from '@dr.pogodin/react-native-fs';
import { Image } from 'expo-image';

import { files, moveIntoFileDirectory } from '../../src/adapters/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

beforeEach(jest.clearAllMocks);

test.each([
  ['writeText', 'utf8'],
  ['writeBase64', 'base64'],
])('%s writes with the encoding %s', async (method, encoding) => {
  await files[method]('a.csv', 'QQ==');

  expect(fs.writeFile.mock.calls).toEqual([
    ['/cache/files/a.csv', 'QQ==', encoding],
  ]);
});

test('a file name is percent-encoded in its uri', async () => {
  expect(await files.writeText('Lab #1 é.csv', '')).toBe(
    'file:///cache/files/Lab%20%231%20%C3%A9.csv',
  );
});

test('a file name cannot leave the directory', async () => {
  expect(await files.writeText('../a.csv', '')).toBe(
    'file:///cache/files/..-a.csv',
  );
});

test.each(['/tmp/a b.png', 'file:///tmp/a%20b.png'])(
  '%s is moved by its decoded path',
  async source => {
    await moveIntoFileDirectory(source, 'c.png');

    expect(fs.moveFile).toHaveBeenCalledWith(
      '/tmp/a b.png',
      '/cache/files/c.png',
    );
  },
);

test('a move first deletes an earlier file of that name', async () => {
  await moveIntoFileDirectory('/tmp/a.png', 'c.png');

  expect(fs.unlink).toHaveBeenCalledWith('/cache/files/c.png');
});

test('clear deletes the directory', async () => {
  await files.clear();

  expect(fs.unlink).toHaveBeenCalledWith('/cache/files');
});

test('clear empties both image caches', async () => {
  await files.clear();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
