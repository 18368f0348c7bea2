import {
  buildSessionBody,
  findSessionClashes,
  getSessionValues,
  getShiftedEndTime,
} from '../../src/utils/sessionForm';
import { createSample, SAMPLE_EVENT } from '../support/samples';

function createSession(overrides) {
  return createSample('Session', {
    id: 'other',
    start: '2027-05-14T09:00:00.000Z',
    end: '2027-05-14T10:00:00.000Z',
    room: 'Lab 1',
    speakers: [],
    speakerIds: [],
    ...overrides,
  });
}

describe('buildSessionBody', () => {
  const buildBody = (values, event = SAMPLE_EVENT) =>
    buildSessionBody(event, { ...getSessionValues(event), ...values });

  test('reads times in the event’s zone', () => {
    expect(buildBody({ day: 2, startTime: '09:00' }).start).toBe(
      '2027-05-15T07:00:00.000Z',
    );
  });

  test('puts a time before 04:00 in the following night, across a clock change', () => {
    const event = { ...SAMPLE_EVENT, firstDay: '2027-10-30' };

    const body = buildBody({ startTime: '23:00', endTime: '03:30' }, event);

    expect([body.start, body.end]).toEqual([
      '2027-10-30T21:00:00.000Z',
      '2027-10-31T02:30:00.000Z',
    ]);
  });

  test('drops the capacity of anything but a workshop', () => {
    expect(buildBody({ type: 'talk', capacity: '20' }).capacity).toBeNull();
  });
});

test('a new start time keeps the duration, also past midnight', () => {
  const values = { startTime: '10:15', endTime: '11:00' };

  expect(getShiftedEndTime(values, '23:30')).toBe('00:15');
});

describe('findSessionClashes', () => {
  const edited = createSession({ id: 'edited', speakerIds: ['ines'] });

  test('finds the same room in any case', () => {
    const other = createSession({ room: 'lab 1' });

    expect(findSessionClashes([edited, other], edited)).toEqual([{ other }]);
  });

  test('finds a shared speaker', () => {
    const speaker = { id: 'ines' };
    const other = createSession({ room: 'Lab 2', speakers: [speaker] });

    expect(findSessionClashes([other], edited)).toEqual([{ other, speaker }]);
  });

  test.each([
    ['an adjacent session', { start: edited.end, end: '2027-05-14T11:00:00Z' }],
    ['a cancelled session', { status: 'cancelled' }],
    ['a break', { type: 'break' }],
  ])('ignores %s', (_description, overrides) => {
    expect(findSessionClashes([createSession(overrides)], edited)).toEqual([]);
  });
});

test('a cancelled session has no clashes', () => {
  const session = createSession({ id: 'edited', status: 'cancelled' });

  expect(findSessionClashes([createSession()], session)).toEqual([]);
});
