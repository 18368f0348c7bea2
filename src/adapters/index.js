import { StatusBar } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { backButton } from './backButton';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './filePicker';
import { files } from './files';
import { gallery } from './gallery';
import { location } from './location';
import { createNetwork } from './network';
import { createPasskeys } from './passkeys';
import { pdf } from './pdf';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { createPushGateway } from './pushGateway';
import { Scanner } from './scanner/Scanner';
import { share } from './share';
import { storage } from './storage';
import { tokenStore } from './tokenStore';
import { viewCapture } from './viewCapture';

/** Builds the phone's adapters from the build settings. Call it once, at start-up. */
export function createAdapters({ sentryDsn, passkeyDomain }) {
  return {
    backButton,
    crashReporter: createCrashReporter(sentryDsn),
    DateTimePicker,
    filePicker,
    files,
    gallery,
    Gradient: LinearGradient,
    location,
    network: createNetwork(),
    passkeys: createPasskeys(passkeyDomain),
    pdf,
    permissions,
    photoPicker,
    pushGateway: createPushGateway(),
    SafeAreaProvider,
    Scanner,
    share,
    StatusBar,
    storage,
    tokenStore,
    viewCapture,
  };
}
