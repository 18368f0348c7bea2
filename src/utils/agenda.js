import { i18n } from '../i18n';
import { matchesSearch } from './text';
import { hasEnded } from './time';

export const NO_FILTERS = { room: null, track: null, isMineOnly: false };

export function isSpeakerOf(session, userId) {
  return session.speakerIds.includes(userId);
}

/** Returns the sessions to list. A search covers both days. */
export function filterSessions(
  sessions,
  { day, filters, searchText, planIds },
) {
  const { room, track, isMineOnly } = filters;
  const isSearching = searchText.trim() !== '';
  return sessions.filter(
    session =>
      (isSearching
        ? matchesSession(searchText, session)
        : session.day === day) &&
      (!room || session.room === room) &&
      (!track || session.track === track) &&
      (!isMineOnly || planIds.has(session.id)),
  );
}

function matchesSession(searchText, session) {
  const { title, description, type, track, room, speakers } = session;
  const speakerDetails = speakers.map(
    ({ name, company }) => `${name} ${company}`,
  );
  return matchesSearch(searchText, [
    title,
    description,
    i18n.t(`agenda.types.${type}`),
    track,
    room,
    ...speakerDetails,
  ]);
}

/** Returns the index of the first session of the slot to open at: 0 once the day is over. */
export function findCurrentSlotIndex(sessions, now) {
  const current = sessions.find(session => !hasEnded(session, now));
  return current
    ? sessions.findIndex(({ start }) => start === current.start)
    : 0;
}

/** Returns the day to open at: today during the event, otherwise the nearer day. */
export function getInitialDay(eventTime, now) {
  return (
    eventTime.getDay(now) ?? (now > eventTime.getInstant(2, '00:00') ? 2 : 1)
  );
}

/** Returns the free seats of a workshop, or undefined while `reservedCounts` lacks it. */
export function getSeatsLeft(session, reservedCounts) {
  const reservedCount = reservedCounts?.[session.id];
  return reservedCount === undefined
    ? undefined
    : Math.max(0, session.capacity - reservedCount);
}
