import { hasEnded, hasStarted, toMilliseconds } from './time';

const MEETING_GROUPS = ['incoming', 'accepted', 'sent', 'past'];

/** Returns the member of `MEETING_GROUPS` that `meeting` belongs to at `now`. */
export function getMeetingGroup(meeting, now) {
  if (meeting.status === 'pending' && !hasStarted(meeting, now)) {
    return meeting.isIncoming ? 'incoming' : 'sent';
  }
  return meeting.status === 'accepted' && !hasEnded(meeting, now)
    ? 'accepted'
    : 'past';
}

/** Returns `{group, meetings}` for each non-empty group: soonest first, past ones latest first. */
export function groupMeetings(meetings, now) {
  const sortedMeetings = [...meetings].sort(
    (first, second) =>
      toMilliseconds(first.start) - toMilliseconds(second.start),
  );
  return MEETING_GROUPS.map(group => {
    const members = sortedMeetings.filter(
      meeting => getMeetingGroup(meeting, now) === group,
    );
    return { group, meetings: group === 'past' ? members.reverse() : members };
  }).filter(section => section.meetings.length > 0);
}

/** Returns the slot that contains `instant`, or else the next one, or else the last one. */
export function findNearestSlot(slots, instant) {
  return slots.find(slot => !hasEnded(slot, instant)) ?? slots.at(-1);
}
