import { getDeviceState, subscribeToDeviceState } from './deviceState';
import { Gradient } from './Gradient';
import { SafeAreaProvider, StatusBar } from './PhoneChrome';
import { filePicker, photoPicker } from './pickers';

const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const tokenStore = {
  load: async () => JSON.parse(await storage.getItem('login')),
  save: login => storage.setItem('login', JSON.stringify(login)),
  clear: () => storage.removeItem('login'),
};

const network = {
  subscribe(listener) {
    listener(getDeviceState().isOnline);
    return subscribeToDeviceState(state => listener(state.isOnline));
  },
};

async function getPermissionStatus(name) {
  return getDeviceState().deniedPermissions.includes(name)
    ? 'denied'
    : 'granted';
}

const permissions = {
  check: getPermissionStatus,
  request: getPermissionStatus,
  openSettings() {},
};

/** Builds the browser's stand-ins for the phone's adapters. */
export function createPreviewAdapters() {
  return {
    crashReporter: { reportError: console.error },
    filePicker,
    Gradient,
    network,
    permissions,
    photoPicker,
    SafeAreaProvider,
    StatusBar,
    storage,
    tokenStore,
  };
}
