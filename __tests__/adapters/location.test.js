import Geolocation from 'react-native-geolocation-service';

import { location } from '../../src/adapters/location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

test('a position is reduced to its coordinates', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 52, longitude: 13, speed: 1 } }),
  );

  expect(await location.getPosition()).toEqual({ latitude: 52, longitude: 13 });
});

test('a failure becomes a rejection', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out.' }),
  );

  await expect(location.getPosition()).rejects.toThrow('code=3');
});
