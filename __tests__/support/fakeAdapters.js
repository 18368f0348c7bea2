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

/** `emitPress()` simulates Android's back button. */
function createFakeBackButton() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPress: () => listeners.forEach(listener => listener()),
  };
}

/** `emitOpen(sessionId)` simulates a tap on a reminder. */
function createFakePushGateway() {
  const openListeners = new Set();
  return {
    register: jest.fn(async () => null),
    hasExactAlarms: jest.fn(async () => true),
    openAlarmSettings: jest.fn(async () => {}),
    replaceReminders: jest.fn(async () => {}),
    clear: jest.fn(async () => {}),
    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    emitOpen: sessionId =>
      openListeners.forEach(listener => listener(sessionId)),
  };
}

/**
 * Returns in-memory adapters. `login` is the keychain's content.
 *
 * `Scanner` and `DateTimePicker` are views that keep their props:
 * `fireEvent(screen.getByTestId('scanner'), 'scan', text)`.
 */
export function createFakeAdapters({ login = null, isOnline = true } = {}) {
  return {
    backButton: createFakeBackButton(),
    crashReporter: { reportError: jest.fn() },
    filePicker: { pickFile: jest.fn(async () => null) },
    DateTimePicker: props => <View testID="date-time-picker" {...props} />,
    files: {
      toUploadFile: async file => file,
      writeText: jest.fn(async fileName => `file:///cache/${fileName}`),
      writeBase64: jest.fn(async fileName => `file:///cache/${fileName}`),
      clear: jest.fn(async () => {}),
    },
    gallery: { saveImage: jest.fn(async () => {}) },
    Gradient: View,
    location: {
      getPosition: jest.fn(async () => ({ latitude: 0, longitude: 0 })),
    },
    network: {
      subscribe(listener) {
        listener(isOnline);
        return () => {};
      },
    },
    passkeys: {
      isSupported: jest.fn(() => true),
      create: jest.fn(async () => null),
      get: jest.fn(async () => null),
    },
    pdf: { createFromHtml: jest.fn(async () => 'file:///cache/document.pdf') },
    permissions: {
      check: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
      openSettings: jest.fn(),
    },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    pushGateway: createFakePushGateway(),
    SafeAreaProvider,
    Scanner: props => <View testID="scanner" {...props} />,
    share: { shareFile: jest.fn(async () => true) },
    StatusBar: () => null,
    storage: createMemoryStorage(),
    tokenStore: {
      load: async () => login,
      save: jest.fn(async () => {}),
      clear: jest.fn(async () => {}),
    },
    viewCapture: { capture: jest.fn(async () => 'file:///cache/capture.png') },
  };
}
