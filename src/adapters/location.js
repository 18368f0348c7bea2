import Geolocation from 'react-native-geolocation-service';

const POSITION_OPTIONS = {
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  timeout: 15000,
  maximumAge: 60000,
  // Location is optional, so Android must not prompt the user to turn it on.
  showLocationDialog: false,
};

export const location = {
  /** Returns `{latitude, longitude}`. Requires the "location" permission. */
  getPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ latitude, longitude }),
        ({ code }) =>
          reject(new Error(`Geolocation failed with code=${code}.`)),
        POSITION_OPTIONS,
      );
    }),
};
