import { i18n } from '../i18n';
import { isSpeakerOf } from './agenda';
import { isOverlapping, toMilliseconds } from './time';

/**
 * Returns one timeline, by start time, of `{id, kind, title, place, start, end,
 * isCancelled}`. `kind` is "speaking", "reserved", "starred" or "meeting"; all but
 * meetings also have their `session`.
 */
export function buildDayPlan({
  userId,
  sessions = [],
  schedule,
  meetings = [],
}) {
  function getSessionKind(session) {
    if (isSpeakerOf(session, userId)) {
      return 'speaking';
    }
    if (schedule.reservedIds.has(session.id)) {
      return 'reserved';
    }
    return schedule.starredIds.has(session.id) ? 'starred' : null;
  }

  const sessionItems = sessions.filter(getSessionKind).map(session => ({
    id: session.id,
    kind: getSessionKind(session),
    title: session.title,
    place: session.room,
    start: session.start,
    end: session.end,
    isCancelled: session.status === 'cancelled',
    session,
  }));
  const meetingItems = meetings
    .filter(meeting => meeting.status === 'accepted')
    .map(meeting => ({
      id: meeting.id,
      kind: 'meeting',
      title: i18n.t('agenda.plan.meetingTitle', {
        name: meeting.otherPerson.name,
      }),
      place: meeting.place,
      start: meeting.start,
      end: meeting.end,
      isCancelled: false,
    }));
  return [...sessionItems, ...meetingItems].sort(
    (first, second) =>
      toMilliseconds(first.start) - toMilliseconds(second.start),
  );
}

/** Returns the other items of `plan` that overlap `candidate` (`{id, start, end}`). */
export function findClashes(plan, candidate) {
  return plan.filter(
    item =>
      item.id !== candidate.id &&
      !item.isCancelled &&
      isOverlapping(item, candidate),
  );
}

/** Returns the quoted titles of `items`, for a sentence. */
export function formatTitles(items) {
  return items.map(item => `“${item.title}”`).join(', ');
}
