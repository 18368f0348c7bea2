import { FakePushGateway } from '../FakePushGateway';
import { DateTimePicker } from './DateTimePicker';
import { getDeviceState, subscribeToDeviceState } from './deviceState';
import { files, gallery, pdf, share, viewCapture } from './files';
import { Gradient } from './Gradient';
import { passkeys } from './passkeys';
import { permissions } from './permissions';
import { SafeAreaProvider, StatusBar } from './PhoneChrome';
import { filePicker, photoPicker } from './pickers';
import { Scanner } from './Scanner';
import { storage, tokenStore } from './storage';

const network = {
  subscribe(listener) {
    listener(getDeviceState().isOnline);
    return subscribeToDeviceState(state => listener(state.isOnline));
  },
};

/** Builds the browser's stand-ins for the phone's adapters. */
export function createPreviewAdapters() {
  return {
    // The preview has no system back button.
    backButton: { subscribe: () => () => {} },
    crashReporter: { reportError: console.error },
    DateTimePicker,
    filePicker,
    files,
    gallery,
    Gradient,
    location: { getPosition: async () => getDeviceState().position },
    network,
    passkeys,
    pdf,
    permissions,
    photoPicker,
    pushGateway: new FakePushGateway(),
    SafeAreaProvider,
    Scanner,
    share,
    StatusBar,
    storage,
    tokenStore,
    viewCapture,
  };
}
