import { getMeetingGroup, groupMeetings } from '../../src/utils/meetings';

function createMeeting(status, start, isIncoming = false) {
  return { status, start, end: start + 30, isIncoming };
}

test.each([
  ['pending', true, 99, 'incoming'],
  ['pending', false, 99, 'sent'],
  ['pending', true, 100, 'past'],
  ['accepted', true, 129, 'accepted'],
  ['accepted', true, 130, 'past'],
  ['declined', true, 99, 'past'],
  ['cancelled', true, 99, 'past'],
])(
  'a %s meeting from 100 to 130 with isIncoming %s is, at %d, in the group %s',
  (status, isIncoming, now, expectedGroup) => {
    const meeting = createMeeting(status, 100, isIncoming);

    expect(getMeetingGroup(meeting, now)).toBe(expectedGroup);
  },
);

test('upcoming meetings sort soonest first, and past ones latest first', () => {
  const meetings = [300, 0, 200, 50].map(start =>
    createMeeting('accepted', start),
  );

  const starts = groupMeetings(meetings, 100).map(section =>
    section.meetings.map(meeting => meeting.start),
  );

  expect(starts).toEqual([
    [200, 300],
    [50, 0],
  ]);
});
