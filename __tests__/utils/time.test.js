import { createEventTime, isOverlapping } from '../../src/utils/time';

// Berlin moves to summer time in the night between these days.
const eventTime = createEventTime({
  firstDay: '2027-03-27',
  secondDay: '2027-03-28',
  timeZone: 'Europe/Berlin',
});

test.each([
  ['2027-03-27T09:00:00Z', '10:00'],
  ['2027-03-28T09:00:00Z', '11:00'],
])('%s shows as %s across a daylight-saving change', (instant, expected) => {
  expect(eventTime.formatTime(instant)).toBe(expected);
});

test.each([
  ['2027-03-26T12:00:00+01:00', null],
  ['2027-03-27T00:30:00+01:00', 1],
  ['2027-03-28T00:30:00+01:00', 1],
  ['2027-03-28T09:00:00+02:00', 2],
  ['2027-03-29T00:30:00+02:00', 2],
  ['2027-03-29T09:00:00+02:00', null],
])('%s belongs to programme day %s', (instant, expected) => {
  expect(eventTime.getDay(instant)).toBe(expected);
});

test('a date range across two months names both', () => {
  const dates = {
    firstDay: '2027-05-31',
    secondDay: '2027-06-01',
    timeZone: 'UTC',
  };

  expect(createEventTime(dates).formatDateRange()).toBe('31 May–1 June 2027');
});

test('adjacent intervals do not overlap', () => {
  expect(isOverlapping({ start: 0, end: 10 }, { start: 10, end: 20 })).toBe(
    false,
  );
});
