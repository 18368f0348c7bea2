// Hermes's Intl mishandles time zones on iOS, so all zone arithmetic goes through this module.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { i18n } from '../i18n';

export const MINUTE_MS = 60000;
export const EVENT_DAYS = [1, 2];

// A session that starts before 04:00 belongs to the previous day's programme.
const DAY_ROLLOVER_HOURS = 4;

/** Converts an ISO string, a Date or epoch milliseconds to epoch milliseconds. */
export function toMilliseconds(instant) {
  return new Date(instant).getTime();
}

export function getMinutesBetween(start, end) {
  return Math.ceil((toMilliseconds(end) - toMilliseconds(start)) / MINUTE_MS);
}

/** Returns the calendar date ("YYYY-MM-DD") after `date`. */
export function getNextDate(date) {
  return moment.utc(date).add(1, 'day').format('YYYY-MM-DD');
}

/** Whether two half-open `{start, end}` intervals overlap. */
export function isOverlapping(first, second) {
  return (
    toMilliseconds(first.start) < toMilliseconds(second.end) &&
    toMilliseconds(second.start) < toMilliseconds(first.end)
  );
}

export function hasStarted(interval, now) {
  return toMilliseconds(interval.start) <= now;
}

export function hasEnded(interval, now) {
  return toMilliseconds(interval.end) <= now;
}

export function isInProgress(interval, now) {
  return hasStarted(interval, now) && !hasEnded(interval, now);
}

export function listTimeZoneNames() {
  return moment.tz.names();
}

/** Formats the calendar date `isoDate` ("2027-05-14") with a moment `pattern`. */
export function formatDate(isoDate, pattern) {
  return moment.utc(isoDate).format(pattern);
}

/** Returns formatters and conversions for `event`'s time zone, whatever the phone's is. */
export function createEventTime({ firstDay, secondDay, timeZone }) {
  const dates = [firstDay, secondDay];
  const toLocal = instant => moment.tz(toMilliseconds(instant), timeZone);
  const format = (instant, pattern) => toLocal(instant).format(pattern);
  const formatTime = instant => format(instant, 'HH:mm');
  const getDate = instant => format(instant, 'YYYY-MM-DD');

  return {
    format,
    formatTime,
    getDate,
    /** "Fri 11:30–12:30" */
    formatInterval: ({ start, end }) =>
      `${format(start, 'ddd HH:mm')}–${formatTime(end)}`,
    /** "Day 1 · Fri 14" */
    formatDayLabel: day =>
      i18n.t('common.dayLabel', {
        day,
        date: formatDate(dates[day - 1], 'ddd D'),
      }),
    /** "14–15 May 2027" */
    formatDateRange() {
      const isSameMonth = firstDay.slice(0, 7) === secondDay.slice(0, 7);
      const from = formatDate(firstDay, isSameMonth ? 'D' : 'D MMMM');
      return `${from}–${formatDate(secondDay, 'D MMMM YYYY')}`;
    },
    /** Returns the programme day (1 or 2) of `instant`, or null outside the event. */
    getDay(instant) {
      const shifted = toLocal(instant).subtract(DAY_ROLLOVER_HOURS, 'hours');
      const date = [getDate(shifted), getDate(instant)].find(candidate =>
        dates.includes(candidate),
      );
      return date ? dates.indexOf(date) + 1 : null;
    },
    /** Returns the epoch milliseconds of `localTime` ("HH:mm") on event day `day`. */
    getInstant: (day, localTime) =>
      moment.tz(`${dates[day - 1]} ${localTime}`, timeZone).valueOf(),
  };
}
