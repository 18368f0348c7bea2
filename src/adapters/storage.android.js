/**
 * AsyncStorage on Android cannot read a row above 2 MB, so a value is stored in chunks.
 * The row `key` holds their count, and `key#index` each chunk.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';

// At most 1.2 MB in UTF-8.
const MAX_CHUNK_LENGTH = 400000;

let lastOperation = Promise.resolve();

/** Runs operations one at a time, so that none sees the chunks of two values. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  do {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const end = text.codePointAt(limit - 1) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return chunks;
}

function getChunkKey(key, index) {
  return `${key}#${index}`;
}

async function listChunkKeys(key) {
  const length = Number(await AsyncStorage.getItem(key));
  return Array.from({ length }, (_chunk, index) => getChunkKey(key, index));
}

async function readValue(key) {
  const chunkKeys = await listChunkKeys(key);
  if (chunkKeys.length === 0) {
    return null;
  }
  const entries = await AsyncStorage.multiGet(chunkKeys);
  return entries.map(([, chunk]) => chunk).join('');
}

async function writeValue(key, value) {
  const chunks = splitIntoChunks(value);
  const staleKeys = (await listChunkKeys(key)).slice(chunks.length);
  // One SQLite transaction. It empties the stale chunks too, so no old data outlives it.
  await AsyncStorage.multiSet([
    [key, String(chunks.length)],
    ...chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
    ...staleKeys.map(staleKey => [staleKey, '']),
  ]);
}

async function removeValue(key) {
  await AsyncStorage.multiRemove([key, ...(await listChunkKeys(key))]);
}

export const storage = {
  getItem: key => enqueueOperation(() => readValue(key)),
  setItem: (key, value) => enqueueOperation(() => writeValue(key, value)),
  removeItem: key => enqueueOperation(() => removeValue(key)),
};
