import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export function createMemoryStorage() {
  const entries = new Map();
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async key => entries.delete(key),
  };
}

/** Returns in-memory adapters. `login` is the keychain's content. */
export function createFakeAdapters({ login = null, isOnline = true } = {}) {
  return {
    crashReporter: { reportError: jest.fn() },
    filePicker: { pickFile: jest.fn(async () => null) },
    Gradient: View,
    network: {
      subscribe(listener) {
        listener(isOnline);
        return () => {};
      },
    },
    permissions: {
      check: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
      openSettings: jest.fn(),
    },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    SafeAreaProvider,
    StatusBar: () => null,
    storage: createMemoryStorage(),
    tokenStore: {
      load: async () => login,
      save: jest.fn(async () => {}),
      clear: jest.fn(async () => {}),
    },
  };
}
