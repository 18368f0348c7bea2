/** Every file that the app creates or picks is kept in one directory, which `clear` deletes. */

import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Image } from 'expo-image';

// On Android, react-native-share can only share files below the caches directory.
const DIRECTORY_PATH = `${CachesDirectoryPath}/files`;

async function deletePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Calls `write(path)` with a free path for `fileName`, and returns the file's uri. */
async function createFile(fileName, write) {
  const safeName = fileName.replace(/[/\\:]/g, '-');
  const path = `${DIRECTORY_PATH}/${safeName}`;
  await mkdir(DIRECTORY_PATH);
  await deletePath(path);
  await write(path);
  return `file://${encodeURI(DIRECTORY_PATH)}/${encodeURIComponent(safeName)}`;
}

/** Moves a library's temporary file, given as a path or a file uri, and returns its new uri. */
export function moveIntoFileDirectory(source, fileName) {
  const sourcePath = source.startsWith('file://')
    ? decodeURIComponent(source.slice('file://'.length))
    : source;
  return createFile(fileName, path => moveFile(sourcePath, path));
}

export const files = {
  writeText: (fileName, text) =>
    createFile(fileName, path => writeFile(path, text, 'utf8')),
  writeBase64: (fileName, base64) =>
    createFile(fileName, path => writeFile(path, base64, 'base64')),
  // React Native's FormData reads the content from `uri`.
  toUploadFile: async ({ uri, name, type }) => ({ uri, name, type }),
  async clear() {
    await Promise.all([
      deletePath(DIRECTORY_PATH),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  },
};
