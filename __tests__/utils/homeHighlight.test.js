import { getHighlight } from '../../src/utils/homeHighlight';
import { createEventTime } from '../../src/utils/time';
import { SAMPLE_EVENT as event } from '../support/samples';

const talk = {
  day: 1,
  type: 'talk',
  status: 'scheduled',
  start: '2027-05-14T10:00:00+02:00',
  end: '2027-05-14T11:00:00+02:00',
};
const sessions = [
  { ...talk, id: 'workshop', type: 'workshop' },
  { ...talk, id: 'first' },
  { ...talk, id: 'planned' },
];

function getHighlightAt(
  localTime,
  plan = [{ id: 'planned', kind: 'starred' }],
) {
  return getHighlight({
    event,
    eventTime: createEventTime(event),
    sessions,
    plan,
    now: Date.parse(`${localTime}+02:00`),
  });
}

test.each([
  ['2027-05-13T23:59', 'before'],
  ['2027-05-14T08:00', 'next'],
  ['2027-05-14T10:00', 'now'],
  ['2027-05-14T11:00', 'open'],
  ['2027-05-14T18:00', 'between'],
  ['2027-05-15T02:00', 'between'],
  ['2027-05-15T18:00', 'after'],
])('at %s the phase is %s', (localTime, expected) => {
  expect(getHighlightAt(localTime).phase).toBe(expected);
});

test('a session on the plan is preferred to a parallel one', () => {
  expect(getHighlightAt('2027-05-14T10:30').session.id).toBe('planned');
});

test.each(['speaking', 'reserved'])(
  'a session of kind %s is preferred to a starred one',
  kind => {
    const plan = [
      { id: 'first', kind: 'starred' },
      { id: 'planned', kind },
    ];

    expect(getHighlightAt('2027-05-14T10:30', plan).session.id).toBe('planned');
  },
);

test('without a plan, a talk is preferred to a workshop', () => {
  expect(getHighlightAt('2027-05-14T10:30', []).session.id).toBe('first');
});
