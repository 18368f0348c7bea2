import { matchesSearch } from './text';

const EARTH_RADIUS_METRES = 6371000;
const VENUE_RADIUS_METRES = 500;

/** Returns the form of a stand number that ignores case and spaces, so "b 4" finds "B4". */
export function normalizeStand(stand) {
  return stand.replace(/\s/g, '').toUpperCase();
}

/** Orders by stand number, with "A2" before "A10". */
export function compareByStand(first, second) {
  const [firstKey, secondKey] = [first, second].map(({ stand }) =>
    normalizeStand(stand).replace(/\d+/g, digits => digits.padStart(6, '0')),
  );
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Returns the first sentence or line of `description`. */
export function getTagline(description) {
  return description.split(/\.\s|\n/)[0];
}

export function filterExhibitors(exhibitors, { searchText, categoryId }) {
  return exhibitors.filter(
    ({ name, stand, description, products, categoryIds }) =>
      (!categoryId || categoryIds.includes(categoryId)) &&
      matchesSearch(searchText, [name, stand, description, ...products]),
  );
}

/** Whether `position` is within 500 metres of `venue`. Both are `{latitude, longitude}`. */
export function isAtVenue(position, venue) {
  const toRadians = degrees => (degrees * Math.PI) / 180;
  const getHaversine = degrees => Math.sin(toRadians(degrees) / 2) ** 2;
  const haversine =
    getHaversine(position.latitude - venue.latitude) +
    Math.cos(toRadians(position.latitude)) *
      Math.cos(toRadians(venue.latitude)) *
      getHaversine(position.longitude - venue.longitude);
  const distance = 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
  return distance <= VENUE_RADIUS_METRES;
}
