import { normalizeText } from './text';
import { listTimeZoneNames } from './time';

const COORDINATES_PATTERN =
  /^\s*(-?\d+(?:\.\d+)?)\s*[,\s]\s*(-?\d+(?:\.\d+)?)\s*$/;

/** Returns the editor's values for `event`, or its defaults while there is none. */
export function getEventValues(event, supportEmail) {
  if (event) {
    const { latitude, longitude, meetingPoints, ...fields } = event;
    return {
      ...fields,
      coordinates: latitude === null ? '' : `${latitude}, ${longitude}`,
      meetingPoints: meetingPoints.join('\n'),
    };
  }
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return {
    name: '',
    firstDay: '',
    secondDay: '',
    timeZone: listTimeZoneNames().includes(timeZone) ? timeZone : '',
    opensAt: '09:00',
    closesAt: '18:00',
    venueName: '',
    venueAddress: '',
    coordinates: '',
    meetingPoints: '',
    supportEmail,
    codeOfConduct: '',
    privacyText: '',
  };
}

const splitWords = text => normalizeText(text).split(/[\s/_-]+/);

/** Returns the time zone names in which each word of `searchText` starts a word. */
export function searchTimeZones(searchText) {
  const prefixes = splitWords(searchText);
  return listTimeZoneNames().filter(name => {
    const words = splitWords(name);
    return prefixes.every(prefix =>
      words.some(word => word.startsWith(prefix)),
    );
  });
}

/** Parses "52.52, 13.37", as map apps copy it. Returns null for anything else. */
export function parseCoordinates(text) {
  const match = COORDINATES_PATTERN.exec(text) ?? [];
  const [latitude, longitude] = match.slice(1).map(Number);
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange ? { latitude, longitude } : null;
}

/** Returns the distinct non-empty lines of `text`, in order. */
export function parseMeetingPoints(text) {
  return [...new Set(text.split('\n').map(line => line.trim()))].filter(
    Boolean,
  );
}

/** Converts the editor's values to the fields of the API. */
export function buildEventBody({ coordinates, meetingPoints, ...fields }) {
  return {
    ...fields,
    ...parseCoordinates(coordinates),
    meetingPoints: parseMeetingPoints(meetingPoints),
  };
}
