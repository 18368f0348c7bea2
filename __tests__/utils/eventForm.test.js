import {
  buildEventBody,
  getEventValues,
  parseCoordinates,
  parseMeetingPoints,
  searchTimeZones,
} from '../../src/utils/eventForm';
import { SAMPLE_EVENT } from '../support/samples';

test('an unedited event is saved unchanged', () => {
  expect(buildEventBody(getEventValues(SAMPLE_EVENT))).toEqual(SAMPLE_EVENT);
});

test('coordinates are read as map apps copy them', () => {
  expect(parseCoordinates(' -33.87, 151.21 ')).toEqual({
    latitude: -33.87,
    longitude: 151.21,
  });
});

test.each(['', 'Berlin', '52.5', '91, 0', '0, 181'])(
  '"%s" is not a pair of coordinates',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test.each([
  ['lond', 'Europe/London'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['europe/rome', 'Europe/Rome'],
])('the search "%s" finds %s', (searchText, expectedZone) => {
  expect(searchTimeZones(searchText)).toEqual([expectedZone]);
});

test('a zone search ignores the middle of a word', () => {
  expect(searchTimeZones('lo')).not.toContain('America/Guadeloupe');
});

test('meeting points skip blank and repeated lines', () => {
  expect(parseMeetingPoints('Lounge \n\nCafé\nLounge')).toEqual([
    'Lounge',
    'Café',
  ]);
});
