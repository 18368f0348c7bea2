import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import { storage } from './storage';

const SCOPED_STORAGE_API_LEVEL = 29;

/** Returns the system permissions behind `name`. Any one of them suffices. */
function listSystemPermissions(name) {
  const { ANDROID, IOS } = PERMISSIONS;
  return Platform.select({
    ios: {
      camera: [IOS.CAMERA],
      photos: [IOS.PHOTO_LIBRARY],
      // camera-roll reads the saved photo back, which fails with add-only access.
      gallery: [IOS.PHOTO_LIBRARY],
      location: [IOS.LOCATION_WHEN_IN_USE],
    },
    android: {
      camera: [ANDROID.CAMERA],
      // The system photo picker needs no permission.
      photos: [],
      gallery:
        Platform.Version < SCOPED_STORAGE_API_LEVEL
          ? [ANDROID.WRITE_EXTERNAL_STORAGE]
          : [],
      location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    },
  })[name];
}

async function listResults(name, { queryNotifications, queryMultiple }) {
  if (name === 'notifications') {
    return [(await queryNotifications()).status];
  }
  const systemPermissions = listSystemPermissions(name);
  return systemPermissions.length > 0
    ? Object.values(await queryMultiple(systemPermissions))
    : [RESULTS.GRANTED];
}

function isGranted(results) {
  return results.includes(RESULTS.GRANTED) || results.includes(RESULTS.LIMITED);
}

// Android reports a refused permission like one never asked for, so refusals are recorded.
function getRefusalKey(name) {
  return `permissionRefused:${name}`;
}

/** Statuses are "granted", "denied" and "undetermined". */
export const permissions = {
  async check(name) {
    const results = await listResults(name, {
      queryNotifications: checkNotifications,
      queryMultiple: checkMultiple,
    });
    if (isGranted(results)) {
      return 'granted';
    }
    // The library's DENIED means that the permission can still be requested.
    const isUndetermined =
      results.includes(RESULTS.DENIED) &&
      !(await storage.getItem(getRefusalKey(name)));
    return isUndetermined ? 'undetermined' : 'denied';
  },
  async request(name) {
    const results = await listResults(name, {
      queryNotifications: () => requestNotifications(['alert', 'sound']),
      queryMultiple: requestMultiple,
    });
    if (isGranted(results)) {
      await storage.removeItem(getRefusalKey(name));
      return 'granted';
    }
    await storage.setItem(getRefusalKey(name), 'true');
    return 'denied';
  },
  openSettings: () => openSettings('application'),
};
