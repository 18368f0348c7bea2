import { compareByStand, isAtVenue } from '../../src/utils/expo';

const VENUE = { latitude: 52.5219, longitude: 13.3655 };

test.each([
  ['440 m north', 0.004, 0, true],
  ['560 m north', 0.005, 0, false],
  ['470 m east', 0, 0.007, true],
  ['540 m east', 0, 0.008, false],
])('the venue radius, at %s', (_name, northward, eastward, expected) => {
  const position = {
    latitude: VENUE.latitude + northward,
    longitude: VENUE.longitude + eastward,
  };

  expect(isAtVenue(position, VENUE)).toBe(expected);
});

test('stand numbers sort by value, in any case', () => {
  const exhibitors = ['B1', 'A10', 'a 2'].map(stand => ({ stand }));

  const stands = exhibitors.sort(compareByStand).map(({ stand }) => stand);

  expect(stands).toEqual(['a 2', 'A10', 'B1']);
});
